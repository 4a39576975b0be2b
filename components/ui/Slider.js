import NativeSlider from '@react-native-community/slider';
import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, targets } from '../../theme/spacing';
import { acceptsTap } from './secondTap';

const THUMB = 28;
// VoiceOver does not adjust a view whose role is "slider".
const ROLE = Platform.OS === 'web' ? { role: 'slider' } : { accessibilityRole: 'adjustable' };
const SPOKEN_STEPS = { increment: 5, decrement: -5 };
const KEY_STEPS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1, PageUp: 10, PageDown: -10 };

/**
 * A percent slider with a mark on its track. The library handles the dragging, unseen; the track is drawn
 * here so that the mark and the thumb share one scale on every platform.
 */
export default function Slider({ label, value, onChange, mark }) {
  const isMeant = useRef(true);
  const slideTo = (next) => isMeant.current && next !== value && onChange(next);
  const step = (by) => by && onChange(Math.min(100, Math.max(0, value + by)));
  return (
    <View
      accessible
      tabIndex={0}
      {...ROLE}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      aria-valuetext={`${value}%`}
      accessibilityActions={Object.keys(SPOKEN_STEPS).map((name) => ({ name }))}
      onAccessibilityAction={({ nativeEvent }) => step(SPOKEN_STEPS[nativeEvent.actionName])}
      onStartShouldSetResponderCapture={(event) => void (isMeant.current = acceptsTap(event, label))}
      onKeyDown={({ key }) => step(KEY_STEPS[key])}
      style={styles.slider}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${value}%` }]} />
        {mark <= 100 && <View testID="break-even-mark" style={[styles.mark, { left: `${mark}%` }]} />}
        <View style={[styles.thumb, { left: `${value}%` }]} />
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <NativeSlider
          value={value}
          maximumValue={100}
          step={1}
          tapToSeek
          onValueChange={(next) => slideTo(Math.round(next))}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          style={styles.dragger}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: targets.least, justifyContent: 'center' },
  track: {
    height: 8,
    marginHorizontal: THUMB / 2,
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: colors.sand,
  },
  fill: { height: 8, borderRadius: corners.pill, backgroundColor: colors.mark },
  mark: { position: 'absolute', width: 2, height: 22, marginLeft: -1, backgroundColor: colors.ink },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderWidth: 3,
    borderRadius: corners.pill,
    borderColor: colors.paper,
    backgroundColor: colors.action,
    boxShadow: `0 0 0 1.5px ${colors.selected}`,
  },
  // iOS ignores touches on a view that is fully clear, and shades even a clear thumb.
  dragger: { height: targets.least, opacity: 0.02 },
});
