import { afterRunningFor } from './waiting';

afterEach(() => jest.useRealTimers());

test('only time for which the app runs counts towards a wait', () => {
  jest.useFakeTimers();
  const [late, cancelled] = [jest.fn(), jest.fn()];
  afterRunningFor(30_000, late);
  afterRunningFor(1000, cancelled)();
  // After a suspension a repeating timer fires once, however much time has passed.
  jest.setSystemTime(Date.now() + 600_000);
  jest.advanceTimersToNextTimer();
  expect(late).not.toHaveBeenCalled();
  jest.advanceTimersByTime(60_000);
  expect([late.mock.calls.length, cancelled.mock.calls.length]).toEqual([1, 0]);
});
