import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/spacing';
import { Button, Copy, Icon } from '../ui';

/** One thing that was found, with what to do about it, and `otherwise` a way to say that it is fine. */
export default function NoteRow({ icon, color = 'inkSoft', text, detail, action, otherwise }) {
  return (
    <View style={styles.row}>
      <View style={styles.note}>
        <Icon name={icon} size={20} color={color} />
        <View style={styles.words}>
          <Copy variant="label">{text}</Copy>
          {Boolean(detail) && (
            <Copy variant="caption" color="inkSoft" numberOfLines={2}>
              {detail}
            </Copy>
          )}
          {otherwise && <Button look="link" {...otherwise} />}
        </View>
      </View>
      {action && <Button look="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  note: { flexDirection: 'row', flexGrow: 1, flexBasis: 160, gap: space.sm },
  words: { flex: 1 },
});
