import { paperFor } from '../services/packet/paper';
import { allFiles, phone, resetPhone } from '../tests/phone/phone';
import { print } from './printer';

const printed = async () => Buffer.from(await print('<head></head>', paperFor('US'))).toString('latin1');

beforeEach(resetPhone);
afterEach(() => jest.useRealTimers());

test.each([false, true])('a print gives its bytes and leaves no copy (Expo Go: %s)', async (isExpoGo) => {
  phone.isExpoGo = isExpoGo;
  expect(await printed()).toMatch(/^%PDF.*%%EOF\s*$/s);
  expect(allFiles()).toEqual([]);
});

test('a print that rejects and then hangs succeeds at the third try', async () => {
  jest.useFakeTimers();
  phone.printFaults = ['rejects', 'hangs'];
  const result = printed();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await result).toMatch(/^%PDF/);
});

test('after three failures the merchant is told what to do', async () => {
  phone.printFaults = ['rejects', 'rejects', 'rejects', 'rejects'];
  await expect(printed()).rejects.toThrow('Close other apps');
  expect(phone.printFaults).toEqual(['rejects']);
});
