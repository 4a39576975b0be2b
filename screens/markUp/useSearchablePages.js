import { useEffect, useState } from 'react';

import { useActions } from '../../context/WorkbenchContext';

const SHOW_EVERY_MS = 250;

/** Every page's text by its number, filling in once `isWanted`. They last only as long as the screen. */
export function useSearchablePages({ relativePath, mimeType, pageCount, rotation }, isWanted) {
  const { readForSearch } = useActions();
  const [pages, setPages] = useState({});
  useEffect(() => {
    if (!isWanted) return undefined;
    const controller = new AbortController();
    const found = {};
    let timer = null;
    function show() {
      timer = null;
      setPages({ ...found });
    }
    function onPage(page, text) {
      found[page] = text;
      timer ??= setTimeout(show, SHOW_EVERY_MS);
    }
    const file = { relativePath, mimeType, pageCount, rotation };
    readForSearch(file, { signal: controller.signal, onPage });
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [isWanted, readForSearch, relativePath, mimeType, pageCount, rotation]);
  return pages;
}
