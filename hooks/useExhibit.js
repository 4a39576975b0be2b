import { useActions } from '../context/WorkbenchContext';
import { leadOf, partsOf, printedPagesOf } from '../services/evidence/choices';
import { copyStem, factsPath } from '../services/evidence/paths';
import { useLoaded } from './useLoaded';

const LEFT_OUT_PIXELS = 1200;

export function useExhibitPage(file, page) {
  const { exhibitPage } = useActions();
  return useLoaded(copyStem(file, page, 'printed'), (signal) => exhibitPage(file, page, { signal }));
}

export function useExhibitFacts(file) {
  const { exhibitFacts } = useActions();
  return useLoaded(factsPath(file), (signal) => exhibitFacts(file, { signal }));
}

/** The value is an address that an Image can load. */
export function useExhibitView(file, page, options) {
  const { exhibitView, uriOf } = useActions();
  const key = copyStem(file, page, options.plain ? 'plain' : 'marked') + JSON.stringify(options);
  return useLoaded(key, (signal) => exhibitView(file, page, { ...options, signal }).then(uriOf));
}

/** The address of a small picture of the first thing that the file prints. */
export function useExhibitThumbnail(file) {
  const { exhibitPage, uriOf } = useActions();
  const [page = 1] = printedPagesOf(file);
  return useLoaded(copyStem(file, page, 'printed'), async (signal) => {
    const prepared = await exhibitPage(file, page, { signal });
    return uriOf(prepared.parts[leadOf(partsOf(file, prepared))].thumbnail);
  });
}

/** One part of a page as `{ uri, aspect }`: the very picture that prints or, if it is left out, what it would show. */
export function useExhibitPicture(file, page, index) {
  const { exhibitPage, exhibitView, uriOf } = useActions();
  return useLoaded(`${copyStem(file, page, 'printed')} ${index}`, async (signal) => {
    const { parts } = await exhibitPage(file, page, { signal });
    const { isLeftOut, box, aspect, pictures } = parts[index] ?? parts[0];
    const path = isLeftOut
      ? await exhibitView(file, page, { region: box, width: LEFT_OUT_PIXELS, signal })
      : pictures[0].path;
    return { uri: await uriOf(path), aspect };
  });
}
