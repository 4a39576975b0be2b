import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import Copy from './Copy';
import Icon from './Icon';

export default function EmptyState({ icon, title, text, children }) {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <Copy variant="heading" style={styles.centered}>
        {title}
      </Copy>
      {Boolean(text) && (
        <Copy color="inkSoft" style={styles.centered}>
          {text}
        </Copy>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  disc: { padding: space.lg + space.xs, borderRadius: corners.pill, backgroundColor: colors.gold },
  centered: { textAlign: 'center' },
});
