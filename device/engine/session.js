import { engineFailed } from '../../engine/problems';
import { cancelled, Problem } from '../../utils/problem';
import { createReplies } from '../../utils/replies';

// Files that no job is using are closed, oldest first, beyond this.
const OPEN_BYTES = 40 * 1024 * 1024;

/** One life of the engine's page, from loading until it dies or is stopped. */
export function startSession(host) {
  const replies = createReplies();
  const originals = new Map();
  const waiting = new Set();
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

  /** One range at a time, so that a file asked for whole does not crowd the app's thread. */
  function supply({ id, key, at, length }) {
    const original = originals.get(key);
    const read = () => host.pieceOf(original.source, at, Math.min(length, original.size - at));
    original.supplying = Promise.resolve(original.supplying)
      .then(read)
      .catch((error) => void (original.failure = error))
      .then((piece) => post({ type: 'supply', id, piece }));
  }

  function settle({ id, result, error }) {
    const { resolve, reject } = replies.take(id);
    if (!error) return resolve(result);
    return reject(
      error.code === 'engine' ? engineFailed(error.message) : new Problem(error.message, error.code),
    );
  }

  const handlers = { ready: ({ cores }) => onReady(cores), lack: supply, reply: settle };
  const onMessage = (message) => ending || handlers[message.type](message);

  const ready = whileAlive(new Promise((resolve) => (onReady = resolve)));
  const link = host.connect({ onMessage, onDeath: (cause) => end(engineFailed(cause)) });
  const post = (message) => ending || link.post(message);

  function close(key) {
    if (originals.delete(key)) post({ type: 'close', key });
  }

  function closeOldest() {
    let total = 0;
    for (const [key, { size, users, isUnwanted, failure }] of [...originals].reverse()) {
      total += size;
      if (!users && (isUnwanted || failure || total > OPEN_BYTES)) close(key);
    }
  }

  function open({ key, size, name, source }) {
    const original = originals.get(key) ?? {
      name,
      size,
      source,
      users: 0,
      sending: host.send(source, size, (piece) => post({ type: 'append', key, piece })),
    };
    // Entered again, so that the map stays in order of use.
    originals.delete(key);
    originals.set(key, original);
    return original;
  }

  function ask(slot, job, signal) {
    if (signal?.aborted) throw cancelled();
    const cancel = () => post({ type: 'cancel', slot });
    signal?.addEventListener('abort', cancel);
    const reply = replies.ask((id) => post({ type: 'run', slot, job: { ...job, id } }));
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
      const original = open(file);
      original.users += 1;
      try {
        await whileAlive(original.sending).catch((error) => Promise.reject((original.failure = error)));
        return await ask(slot, { key: file.key, size: file.size, name, request }, signal);
      } catch (error) {
        throw original.failure ?? error;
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
