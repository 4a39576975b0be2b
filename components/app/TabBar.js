import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { Copy, Icon, Touch } from '../ui';

/** Has no fixed height, so that it grows with large text. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        const ink = isActive ? 'ink' : 'inkSoft';
        return (
          <Touch
            key={key}
            role="tab"
            label={name}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={descriptors[key].options.icon} size={24} color={ink} />
            </View>
            <Copy variant={isActive ? 'badge' : 'caption'} color={ink}>
              {name}
            </Copy>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.paper },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: {
    paddingHorizontal: space.lg + 2,
    paddingVertical: space.xs,
    borderRadius: corners.pill,
    overflow: 'hidden',
  },
  activePill: { backgroundColor: colors.gold },
});
