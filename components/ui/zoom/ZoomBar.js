import { StyleSheet, View } from 'react-native';

import { colors } from '../../../theme/colors';
import { space } from '../../../theme/spacing';
import { mostScale } from '../../../utils/viewport';
import IconButton from '../IconButton';
import { Grow } from '../layout';
import { STEPS } from './steps';

/** Zooming and scrolling for someone who cannot pinch or drag. Its children lead the row. */
export default function ZoomBar({ frame, scale, top, bottom, onStep, children }) {
  const button = (label, icon, step, isPossible) => (
    <IconButton label={label} icon={icon} disabled={!isPossible} onPress={() => onStep(step)} />
  );
  return (
    <View style={styles.bar}>
      <Grow>{children}</Grow>
      {(top > 0 || bottom < 1) && (
        <>
          {button('Scroll up', 'keyboard-arrow-up', STEPS.up, top > 0)}
          {button('Scroll down', 'keyboard-arrow-down', STEPS.down, bottom < 1)}
        </>
      )}
      {button('Zoom out', 'zoom-out', STEPS.zoomOut, scale > 1.001)}
      {button('Zoom in', 'zoom-in', STEPS.zoomIn, scale < mostScale(frame) - 0.001)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.paper,
  },
});
