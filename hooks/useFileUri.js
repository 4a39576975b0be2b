import { useEffect, useState } from 'react';

import { useActions } from '../context/WorkbenchContext';

/** An address that an Image can load for a private path; null until known, and for a missing file. */
export function useFileUri(path) {
  const { uriOf } = useActions();
  const [found, setFound] = useState({});
  useEffect(() => {
    if (path)
      uriOf(path).then(
        (uri) => setFound({ path, uri }),
        () => {},
      );
  }, [path, uriOf]);
  return found.path === path ? found.uri : null;
}
