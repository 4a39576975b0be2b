import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';

/** A card. With `rows`, its children run edge to edge with a line between them. */
export default function Panel({ rows = false, lead = false, style, children, ...props }) {
  return (
    <View style={[styles.card, !rows && styles.padded, lead && styles.lead, style]} {...props}>
      {rows
        ? Children.toArray(children).map((child, index) => (
            <View key={child.key} style={index > 0 && styles.divided}>
              {child}
            </View>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: corners.card,
    boxShadow: `0 2px 6px ${colors.shade}`,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  lead: { backgroundColor: colors.gold, borderWidth: 0, borderRadius: corners.lead },
  divided: { borderTopWidth: 1, borderColor: colors.sand },
});
