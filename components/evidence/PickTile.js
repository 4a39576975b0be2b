import { Image, StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { Touch } from '../ui';
import PrintCheck from './PrintCheck';

export const TILE_WIDTH = 96;

/** A page or a part: its picture brings it up large, and its box says whether it prints. */
export default function PickTile({ name, uri, prints, isShown, onShow, onChoose }) {
  return (
    <View style={styles.tile}>
      <Touch
        label={`Show ${name.toLowerCase()}`}
        onPress={onShow}
        style={[styles.frame, isShown && styles.shown]}
      >
        {uri && (
          <Image
            aria-hidden
            source={{ uri }}
            resizeMode="contain"
            style={[styles.picture, prints === 'none' && styles.faded]}
          />
        )}
      </Touch>
      <PrintCheck name={name} prints={prints} onChoose={onChoose} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH },
  frame: {
    height: 124,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: corners.small,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
  shown: { padding: space.xs - 2, borderWidth: 3, borderColor: colors.selected },
  picture: { flex: 1 },
  faded: { opacity: 0.35 },
});
