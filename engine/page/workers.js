// A job that is nearly done is cheaper to finish than its worker is to replace.
const CANCEL_GRACE_MS = 300;
// A worker never gives its WebAssembly memory back, except by ending.
const IDLE_MS = 20_000;

/** One worker for each named slot, started on demand. Every job gets exactly one reply. */
export function createWorkers(tellApp, doFavour) {
  const slots = new Map();
  let scriptUrl;

  function end(name) {
    const { worker, timer } = slots.get(name);
    clearTimeout(timer);
    worker.terminate();
    slots.delete(name);
  }

  function setTimer(slot, ms, action) {
    clearTimeout(slot.timer);
    slot.timer = setTimeout(action, ms);
  }

  function finish(name, outcome) {
    const slot = slots.get(name);
    if (!slot?.job) return;
    tellApp({ type: 'reply', id: slot.job.id, ...outcome });
    slot.job = null;
    if (['engine', 'cancelled'].includes(outcome.error?.code)) end(name);
    else setTimer(slot, IDLE_MS, () => end(name));
  }

  function start(name) {
    scriptUrl ??= URL.createObjectURL(
      new Blob([document.getElementById('worker').textContent], { type: 'text/javascript' }),
    );
    const worker = new Worker(scriptUrl);
    // A worker that was ended must not answer for the one that took its place.
    const answer = (outcome) => slots.get(name)?.worker === worker && finish(name, outcome);
    worker.onerror = ({ message }) => answer({ error: { code: 'engine', message } });
    worker.onmessage = ({ data }) => (data.favour ? doFavour(worker, data) : answer(data));
    slots.set(name, { worker });
    return worker;
  }

  return {
    warmUp(name) {
      if (!slots.has(name)) start(name).postMessage({ isRehearsal: true });
      const slot = slots.get(name);
      if (!slot.job) setTimer(slot, IDLE_MS, () => end(name));
    },
    run(name, job) {
      if (!slots.has(name)) start(name);
      const slot = Object.assign(slots.get(name), { job });
      clearTimeout(slot.timer);
      slot.worker.postMessage({ job });
    },
    cancel(name) {
      if (slots.get(name)?.job)
        setTimer(slots.get(name), CANCEL_GRACE_MS, () => finish(name, { error: { code: 'cancelled' } }));
    },
    retire: (name) => slots.has(name) && !slots.get(name).job && end(name),
    forget: (key) => slots.forEach(({ worker }) => worker.postMessage({ forget: key })),
  };
}
