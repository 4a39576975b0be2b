import { cancelled, engineFailed } from '../../engine/problems';
import { Problem } from '../../utils/problem';

// Files that no job is using are closed, oldest first, beyond this.
const OPEN_BYTES = 40 * 1024 * 1024;

/** One life of the engine's page, from loading until it dies or is stopped. */
export function startSession(host) {
  const replies = new Map();
  const originals = new Map();
  const waiting = new Set();
  let lastId = 0;
  let ending = null;
  let onReady;

  /** Settles as `promise` does, unless the session ends first. */
  const whileAlive = (promise) =>
    new Promise((resolve, reject) => {
      if (ending) reject(ending);
      waiting.add(reject);
      promise.then(resolve, reject).finally(() => waiting.delete(reject));
    });

  function end(reason) {
    if (ending) return;
    ending = reason;
    link.stop();
    waiting.forEach((reject) => reject(reason));
  }

  function onMessage({ type, cores, id, result, error }) {
    if (type === 'ready') return onReady(cores);
    const { resolve, reject } = replies.get(id);
    replies.delete(id);
    if (!error) return resolve(result);
    return reject(
      error.code === 'engine' ? engineFailed(error.message) : new Problem(error.message, error.code),
    );
  }

  const ready = whileAlive(new Promise((resolve) => (onReady = resolve)));
  const link = host.connect({ onMessage, onDeath: (cause) => end(engineFailed(cause)) });
  const post = (message) => ending || link.post(message);

  function close(key) {
    if (originals.delete(key)) post({ type: 'close', key });
  }

  function closeOldest() {
    let total = 0;
    for (const [key, { size, users, isUnwanted }] of [...originals].reverse()) {
      total += size;
      if (!users && (isUnwanted || total > OPEN_BYTES)) close(key);
    }
  }

  function open({ key, size, name, source }, slot) {
    const original = originals.get(key) ?? {
      name,
      size,
      users: 0,
      sending: host.send(source, size, (piece) => post({ type: 'append', key, piece, slot })),
    };
    // Entered again, so that the map stays in order of use.
    originals.delete(key);
    originals.set(key, original);
    return original;
  }

  function ask(slot, job, signal) {
    if (signal?.aborted) throw cancelled();
    const id = (lastId += 1);
    const cancel = () => post({ type: 'cancel', slot });
    signal?.addEventListener('abort', cancel);
    const reply = new Promise((resolve, reject) => replies.set(id, { resolve, reject }));
    post({ type: 'run', slot, job: { ...job, id } });
    return whileAlive(reply).finally(() => signal?.removeEventListener('abort', cancel));
  }

  return {
    ready,
    end,
    warmUp: (slots) => post({ type: 'warmUp', slots }),
    retire: (slots) => post({ type: 'retire', slots }),
    hasEnded: () => Boolean(ending),

    async run(slot, { file, name, request, signal }) {
      await ready;
      const original = open(file, slot);
      original.users += 1;
      try {
        await whileAlive(original.sending).catch((error) => {
          original.isUnwanted = true;
          throw error;
        });
        return await ask(slot, { key: file.key, name, request }, signal);
      } finally {
        original.users -= 1;
        closeOldest();
      }
    },

    closeNamed(name) {
      originals.forEach((original) => original.name === name && (original.isUnwanted = true));
      closeOldest();
    },
  };
}
