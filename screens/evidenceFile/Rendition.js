import { Image } from 'react-native';

import { useFileUri } from '../../hooks/useFileUri';
import { renditionPath } from '../../services/evidence/paths';
import { colors } from '../../theme/colors';

/** One part of an image as it prints: upright, on white. Without a `height` it fills the width. */
export default function Rendition({ file: { prepared, fileName }, part, height }) {
  const uri = useFileUri(renditionPath(prepared, 0, part));
  const size = prepared.parts[part];
  return (
    <Image
      accessible
      role="img"
      aria-label={`${fileName}, part ${part + 1} of ${prepared.parts.length}`}
      source={uri ? { uri } : undefined}
      resizeMode="contain"
      style={[
        { width: '100%', backgroundColor: colors.paper },
        height ? { height } : { aspectRatio: size.width / size.height },
      ]}
    />
  );
}
