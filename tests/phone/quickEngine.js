// The real engine, made quick enough for every test to use. It remembers its answers for the length of a test file,
// and it has a host of its own, so that it outlives the screens and also serves tests that have none.
import { createHash } from 'node:crypto';
import { File } from 'expo-file-system';
import { create } from 'react-test-renderer';

import { files } from '../../device/files';
import { EngineHost } from '../../device/engine/view';
import { cancelled } from '../../utils/problem';
import { phone } from './phone';

// The engine's replies arrive between a test's steps, as they do on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const real = jest.requireActual('../../device/engine').engine;
const answers = new Map();
let host;
let isClosed = false;

/** The app may still be drawing or reading when a file's last test ends. */
globalThis.closeEngine = () => {
  isClosed = true;
  real.reset();
  host?.unmount();
};

const copyOf = (value) => {
  if (value instanceof Uint8Array) return value.slice();
  if (Array.isArray(value)) return value.map(copyOf);
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([name, inner]) => [name, copyOf(inner)]));
};

const bytesOf = async ({ path, incoming }) =>
  new File(await (path ? files.uriOf(path) : files.incoming.uriOf(incoming))).bytes();

async function remembered(name, source, request, options) {
  const ask = () =>
    name === 'inspect' ? real.inspect(source, options) : real[name](source, request, options);
  const bytes = await bytesOf(source).catch(() => null);
  // Never answered, so that nothing runs on after the tests' environment has gone.
  if (isClosed) return new Promise(() => {});
  if (!bytes) return ask();
  const key = `${name} ${JSON.stringify(request)} ${createHash('sha1').update(bytes).digest('hex')}`;
  if (!answers.has(key)) {
    host ??= create(<EngineHost />);
    answers.set(key, await ask().finally(() => real.close(source)));
  }
  if (options?.signal?.aborted) throw cancelled();
  return copyOf(answers.get(key));
}

export const engine = {
  ...real,
  warmUp() {},
  inspect: (source, options) => remembered('inspect', source, {}, options),
  draw: (source, request, options) => remembered('draw', source, request, options),
  prepare: (source, request, options) => remembered('prepare', source, request, options),
  textOf: (source, request, options) => remembered('textOf', source, request, options),
  async read(source, request, options) {
    return remembered('read', source, phone.reader === 'ocr' ? request : { ...request, ocr: false }, options);
  },
};
