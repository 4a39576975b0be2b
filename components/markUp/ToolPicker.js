import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space, targets } from '../../theme/spacing';
import { Copy, Icon, Touch } from '../ui';

const TOOLS = {
  crop: { label: 'Crop', icon: 'crop' },
  cover: { label: 'Black out', icon: 'rectangle' },
  outline: { label: 'Outline', icon: 'crop-16-9' },
};

export default function ToolPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Tool" style={styles.tools}>
      {Object.entries(TOOLS).map(([tool, { label, icon }]) => {
        const ink = tool === value ? 'inkInverse' : 'ink';
        return (
          <Touch
            key={tool}
            role="radio"
            label={label}
            aria-checked={tool === value}
            onPress={() => onChange(tool)}
            style={[styles.tool, tool === value && styles.chosen]}
          >
            <Icon name={icon} color={ink} />
            <Copy variant="badge" color={ink}>
              {label}
            </Copy>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexGrow: 4, borderRadius: corners.control, backgroundColor: colors.page },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: targets.main,
    paddingHorizontal: space.sm,
    borderRadius: corners.control,
  },
  chosen: { backgroundColor: colors.selected },
});
