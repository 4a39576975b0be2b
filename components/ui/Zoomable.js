import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../theme/colors';
import { COLUMN_WIDTH, space } from '../../theme/spacing';
import { sizeAt } from '../../utils/viewport';
import { createCamera } from './zoom/camera';
import { listenToDesktop } from './zoom/desktop';
import { createTouches } from './zoom/touches';
import ZoomBar from './zoom/ZoomBar';

/**
 * Content that can be pinched, dragged, double-tapped and scrolled, on every platform. `aspect` is its
 * height over its width. It is laid out again at each zoom that it rests on, so that it stays sharp, and
 * a child function is told that size and the band in sight. It takes no touches itself: see `tool` in
 * zoom/touches.js. `opensAt` is a box to show first, and `bar` leads the row of zoom buttons.
 */
export default function Zoomable({
  label,
  aspect,
  fit = 'width',
  inset = space.md,
  opensAt,
  tool,
  bar,
  children,
}) {
  const screen = useWindowDimensions();
  const viewport = useRef(null);
  const [measured, setMeasured] = useState(null);
  const [firstBox] = useState(opensAt);
  const [rest, setRest] = useState(null);
  const [camera] = useState(() => createCamera(setRest));
  const [touches] = useState(() => createTouches(camera));
  const { width, height } = measured ?? {
    width: Math.min(screen.width, COLUMN_WIDTH),
    height: screen.height,
  };

  useLayoutEffect(
    () => camera.setFrame({ width, height, aspect, fit, inset, opensAt: firstBox }),
    [camera, width, height, aspect, fit, inset, firstBox],
  );
  useLayoutEffect(() => touches.setTool(tool), [touches, tool]);
  useEffect(() => listenToDesktop(viewport.current, camera), [camera]);
  useEffect(() => camera.close, [camera]);

  const laidOutAt = rest?.scale ?? 1;
  const transform = useMemo(() => {
    const { x, y, scale } = camera.animated;
    return [{ translateX: x }, { translateY: y }, { scale: Animated.divide(scale, laidOutAt) }];
  }, [camera, laidOutAt]);
  const size = rest && sizeAt(rest.frame, rest.scale);

  return (
    <View style={styles.whole}>
      <View
        ref={viewport}
        role="group"
        aria-label={label}
        tabIndex={0}

        // A screen that is hidden behind another measures as nothing in a browser.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout)}
        style={styles.viewport}
        {...touches.responder}
      >
        {rest && (
          <Animated.View style={[styles.content, size, { transform }]}>
            {typeof children === 'function' ? children({ ...rest, ...size }) : children}
          </Animated.View>
        )}
      </View>
      {rest && (
        <ZoomBar {...rest} onStep={camera.glide}>
          {bar}
        </ZoomBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.sand },
  content: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
