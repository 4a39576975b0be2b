import { Image, StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners } from '../../theme/spacing';
import { Icon } from '../ui';

export default function Thumbnail({ uri, isPdf }) {
  return (
    <View aria-hidden style={[styles.frame, uri && styles.white]}>
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={isPdf ? 'picture-as-pdf' : 'image'} size={28} color="inkLink" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corners.small,
    borderColor: colors.rule,
    backgroundColor: colors.sand,
    overflow: 'hidden',
  },
  white: { backgroundColor: colors.paper },
});
