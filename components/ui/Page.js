import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';
import { space, targets } from '../../theme/spacing';
import Copy from './Copy';
import IconButton from './IconButton';

/** Something to show under the header of every page, such as a failed save. */
export const PageNotices = createContext(null);

const HEADER_TEXT_SCALE = 1.5;

/** The frame of every screen. Android draws edge to edge, so it too needs padding for the keyboard. */
export default function Page({
  title,
  subtitle,
  onBack,
  backLabel = 'Back',
  backIcon = 'arrow-back',
  actions,
  segments,
  children,
}) {
  const notices = useContext(PageNotices);
  const insets = useSafeAreaInsets();
  const titleVariant = subtitle ? 'heading' : 'title';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.header, { paddingTop: insets.top + space.xs }]}>
        <View style={[styles.bar, !onBack && styles.barAtRoot]}>
          {onBack && <IconButton icon={backIcon} label={backLabel} color="inkInverse" onPress={onBack} />}
          <View style={styles.titles}>
            <View style={styles.titleRow}>
              <Copy
                role="heading"
                variant={onBack ? titleVariant : 'display'}
                color="inkInverse"
                numberOfLines={1}
                maxFontSizeMultiplier={HEADER_TEXT_SCALE}
                style={styles.title}
              >
                {title}
              </Copy>
              {actions && <View style={styles.actions}>{actions}</View>}
            </View>
            {Boolean(subtitle) && (
              <Copy
                variant="caption"
                color="inkInverseSoft"
                numberOfLines={1}
                maxFontSizeMultiplier={HEADER_TEXT_SCALE}
                style={styles.subtitle}
              >
                {subtitle}
              </Copy>
            )}
          </View>
        </View>
        {segments && <View>{segments}</View>}
      </View>
      {notices}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.bar },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: targets.main },
  barAtRoot: { paddingHorizontal: space.lg },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minWidth: targets.least, paddingRight: space.xs },
  actions: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.xs },
  // It runs under the actions, so that a long status never cuts off a due date.
  subtitle: { paddingRight: space.xs },
});
