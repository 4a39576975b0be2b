import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import Copy from './Copy';
import Touch from './Touch';

/** Tabs in the header. They scroll sideways when large text makes them wider than the phone. */
export default function Segments({ options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.list}>
        {Object.entries(options).map(([option, label]) => (
          <Touch
            key={option}
            role="tab"
            label={label}
            aria-selected={option === value}
            onPress={() => onChange(option)}
            style={styles.tab}
          >
            <Copy variant="label" color={option === value ? 'inkInverse' : 'inkInverseSoft'}>
              {label}
            </Copy>
            {option === value && <View style={styles.marker} />}
          </Touch>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.xs },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs },
  marker: {
    position: 'absolute',
    bottom: space.xs,
    left: space.sm,
    right: space.sm,
    height: 3,
    borderRadius: corners.pill,
    backgroundColor: colors.action,
  },
});
