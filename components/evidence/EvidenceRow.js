import { StyleSheet } from 'react-native';

import { extentOf } from '../../services/evidence/extent';
import { isPdf } from '../../services/evidence/fileTypes';
import { space } from '../../theme/spacing';
import { Copy, Grow, Icon, Line, Touch } from '../ui';
import Thumbnail from './Thumbnail';

export default function EvidenceRow({ file, letter, thumbnailUri, linkedLabels, onPress }) {
  const place = [letter ? `Exhibit ${letter}` : 'Left out of the packet', extentOf(file)]
    .filter(Boolean)
    .join(' · ');
  const caption = file.caption || 'No caption yet';
  return (
    <Touch
      testID="evidence-item"
      label={[place, caption, file.fileName, ...linkedLabels]}
      onPress={onPress}
      style={styles.row}
    >
      <Thumbnail uri={thumbnailUri} isPdf={isPdf(file)} />
      <Grow>
        <Copy variant="badge" color={letter ? 'inkLink' : 'noteInk'}>
          {place}
        </Copy>
        <Copy variant="item" color={file.caption ? 'ink' : 'inkSoft'} numberOfLines={2}>
          {caption}
        </Copy>
        <Copy variant="caption" color="inkSoft" numberOfLines={1}>
          {file.fileName}
        </Copy>
        {linkedLabels.length > 0 && (
          <Line gap="xs">
            <Icon name="link" size={15} color="goodInk" />
            <Copy variant="caption" color="goodInk" numberOfLines={2}>
              {linkedLabels.join(', ')}
            </Copy>
          </Line>
        )}
      </Grow>
      <Icon name="chevron-right" color="inkSoft" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
