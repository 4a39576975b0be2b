import { useCallback, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';
import { space } from '../../theme/spacing';
import { Scrolling } from './scrolling';

/** The bar that holds a screen's main button. Above the tabs it has no ground of its own. */
export function PageFooter({ aboveTabs = false, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, !aboveTabs && [styles.footerBar, { paddingBottom: bottom + space.md }]]}>
      {children}
    </View>
  );
}

/** A page's scrolling content and its footer. It scrolls to the first error whenever `failedSaves` goes up. */
export default function PageBody({ footer, failedSaves = 0, children }) {
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const content = useRef(null);
  const viewport = useRef({ top: 0, height: 0, focused: null, revealed: null });

  const measure = useCallback(
    (view, onMeasured) =>
      view?.measureLayout(content.current, (_x, top, _width, height) => onMeasured(top, height)),
    [],
  );

  /** The keyboard shortens the page, which may hide the field that is being typed in. */
  const showFocused = useCallback(() => {
    const { focused, top: scrolled, height: room } = viewport.current;
    measure(focused, (top, height) => {
      const y = Math.min(top, top + height + space.sm - room);
      if (y > scrolled) scroller.current?.scrollTo({ y, animated: false });
    });
  }, [measure]);

  const keepInView = useCallback(
    (view) => {
      viewport.current.focused = view;
      showFocused();
      return () => {
        if (viewport.current.focused === view) viewport.current.focused = null;
      };
    },
    [showFocused],
  );

  const scrolling = useMemo(() => {
    function revealError(view) {
      // Fields report in page order, so the first to report after a refusal is the one to show.
      if (viewport.current.revealed === failedSaves) return;
      viewport.current.revealed = failedSaves;
      measure(view, (top) => scroller.current?.scrollTo({ y: Math.max(0, top - space.xl) }));
    }
    return { failedSaves, revealError, keepInView, toTop: () => scroller.current?.scrollTo({ y: 0 }) };
  }, [failedSaves, measure, keepInView]);

  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          showFocused();
        }}
      >
        <View
          ref={content}
          collapsable={false}
          style={[styles.content, !footer && { paddingBottom: bottom + space.lg }]}
        >
          <Scrolling value={scrolling}>{children}</Scrolling>
        </View>
      </ScrollView>
      {footer && <PageFooter>{footer}</PageFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  footerBar: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.paper },
});
