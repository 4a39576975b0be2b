import { useEffect } from 'react';

import withFile from './common/withFile';
import Editor from './markUp/Editor';

function MarkUpScreen({ navigation, params, dossier, file }) {
  // A drag from the page's left edge must draw, and not go back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return (
    <Editor key={file.relativePath} stored={file} {...{ dossier, params }} onLeave={navigation.goBack} />
  );
}

export default withFile(MarkUpScreen);
