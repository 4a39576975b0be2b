import { useEffect, useState } from 'react';

import { useActions } from '../../context/WorkbenchContext';

/**
 * The files cut from a packet for its form, as `{ files }` or `{ error }`; neither while they are being made.
 * `cut` is 'pictures', a list of slots, or null when the packet goes whole.
 */
export function useCutFiles({ id, caseId }, cut) {
  const { makePicturePages, makeSlotFiles } = useActions();
  const [result, setResult] = useState({});
  const [tries, setTries] = useState(0);
  const wanted = cut && JSON.stringify([id, tries, cut]);
  useEffect(() => {
    if (!wanted) return undefined;
    let isWanted = true;
    const settle = (outcome) => isWanted && setResult({ ...outcome, wanted });
    const slots = JSON.parse(wanted).at(-1);
    (slots === 'pictures' ? makePicturePages(caseId) : makeSlotFiles(caseId, slots)).then(
      (files) => settle({ files }),
      (error) => settle({ error }),
    );
    return () => (isWanted = false);
  }, [wanted, caseId, makePicturePages, makeSlotFiles]);
  return { ...(result.wanted === wanted && result), retry: () => setTries(tries + 1) };
}
