import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';
import { COLUMN_WIDTH, corners, space } from '../../theme/spacing';
import Copy from './Copy';

/** A titled card over the foot of the screen. Under a new title its controls start afresh. */
export default function Sheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[styles.scrim, { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg }]}
      >
        <ScrollView
          key={title}
          style={styles.sheet}
          contentContainerStyle={styles.content}
          onAccessibilityEscape={onClose}
        >
          <Copy variant="title" role="heading" aria-level={2}>
            {title}
          </Copy>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: COLUMN_WIDTH - space.xxl,
    borderRadius: corners.lead,
    backgroundColor: colors.paper,
  },
  content: { gap: space.md, padding: space.xl },
});
