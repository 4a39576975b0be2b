import { useEffect, useState } from 'react';

/**
 * Runs `load` whenever `key` changes, and stops it when the screen lets go. Gives `{ value }` or `{ error }`,
 * or, while the next one is being made, the last as `{ previous }`.
 */
export function useLoaded(key, load) {
  const [settled, setSettled] = useState({});
  useEffect(() => {
    const controller = new AbortController();
    const settle = (result) => !controller.signal.aborted && setSettled({ key, ...result });
    load(controller.signal).then(
      (value) => settle({ value }),
      (error) => error.code !== 'cancelled' && settle({ error }),
    );
    return () => controller.abort();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for all that `load` reads
  }, [key]);
  return settled.key === key ? settled : { previous: settled.value };
}
