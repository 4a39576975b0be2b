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
            <Copy
              role="heading"
              variant={onBack ? titleVariant : 'display'}
              color="inkInverse"
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_TEXT_SCALE}
            >
              {title}
            </Copy>
            {Boolean(subtitle) && (
              <Copy
                variant="caption"
                color="inkInverseSoft"
                numberOfLines={2}
                maxFontSizeMultiplier={HEADER_TEXT_SCALE}
              >
                {subtitle}
              </Copy>
            )}
          </View>
          {actions}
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
  titles: { flex: 1, minWidth: targets.least, paddingRight: space.xs },
});
