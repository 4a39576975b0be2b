import { nextToRun, spareReaders } from './lanes';

const job = (name, key = 'a', more) => ({ name, file: { key }, ...more });

function next(waiting, running = {}, lastKeys = {}) {
  const [busy, open] = [running, lastKeys].map((bySlot) => new Map(Object.entries(bySlot)));
  const chosen = nextToRun({ waiting, running: busy, lastKeys: open, cores: 4 });
  return chosen && `${chosen.job.name} ${chosen.job.file.key} on ${chosen.slot}`;
}

test('what a screen waits for goes first, on the worker that has its file open', () => {
  expect(next([job('read'), job('prepare'), job('draw', 'b')], {}, { draw2: 'b' })).toBe('draw b on draw2');
});

test('reading never holds up drawing', () => {
  const readers = { read0: job('read'), read1: job('read') };
  expect(next([job('read'), job('draw')], readers)).toBe('draw a on draw0');
  expect(next([job('read')], readers)).toBe(null);
  expect(next([job('read')], { draw0: job('prepare') })).toBe(null);
  expect(next([job('read')], { read0: job('read') })).toBe('read a on read1');
});

test('a job that failed once goes again alone', () => {
  const retry = job('prepare', 'b', { isRetry: true });
  expect(next([job('draw'), retry], { draw0: job('draw') })).toBe(null);
  expect(next([job('draw'), retry])).toBe('prepare b on draw0');
  expect(next([job('draw')], { draw0: retry })).toBe(null);
});

test('readers are let go only while several pages are prepared and nothing is to be read', () => {
  const spareWith = (busy, waiting = []) =>
    spareReaders({
      waiting: waiting.map((name) => ({ name })),
      running: new Map(busy.map((name, index) => [`draw${index}`, { name }])),
      lastKeys: new Map([['read0', 'a']]),
      cores: 4,
    });
  const two = ['prepare', 'prepare'];
  expect([spareWith(two), spareWith(two, ['read']), spareWith(['prepare', 'draw'])]).toEqual([
    ['read0'],
    [],
    [],
  ]);
});
