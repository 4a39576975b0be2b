import { StyleSheet, View } from 'react-native';

import { guidanceFor } from '../../services/checklist/guidance';
import { space } from '../../theme/spacing';
import { Badge, Copy, Icon, Line, Spread, Touch } from '../ui';

const BOXES = {
  open: { name: 'check-box-outline-blank', color: 'outline' },
  done: { name: 'check-box', color: 'goodSolid' },
  unavailable: { name: 'indeterminate-check-box', color: 'inkSoft' },
};

function noteOf(item, files) {
  if (item.state === 'unavailable') return { text: `Not available: ${item.unavailableReason}` };
  if (files.length)
    return {
      icon: 'attach-file',
      text: files.length > 1 ? `${files.length} files linked` : files[0].fileName,
    };
  return item.answer
    ? { icon: 'notes', text: item.answer }
    : { text: guidanceFor(item).hint ?? 'Your own item' };
}

function badgeOf(item) {
  if (item.state !== 'open') return null;
  if (item.required) return { label: 'Missing', tone: 'caution' };
  return guidanceFor(item).strong ? { label: 'Strong', tone: 'good' } : null;
}

/** The box ticks; the rest of the row opens the item's guidance and files in place. */
export default function ChecklistRow({ item, evidence, isOpen, onTick, onToggleOpen, children }) {
  const note = noteOf(
    item,
    evidence.filter(({ id }) => item.evidenceIds.includes(id)),
  );
  const badge = badgeOf(item);
  const isDone = item.state === 'done';
  return (
    <View>
      <View style={styles.row}>
        <Touch
          role="checkbox"
          label={item.label}
          aria-checked={isDone}
          onPress={() => onTick(!isDone)}
          style={styles.box}
        >
          <Icon size={26} {...BOXES[item.state]} />
        </Touch>
        <Touch
          label={[`Details: ${item.label}`, note.text, badge?.label]}
          aria-expanded={isOpen}
          onPress={onToggleOpen}
          style={styles.opener}
        >
          <Spread style={styles.texts}>
            <View style={styles.label}>
              <Copy variant="item">{item.label}</Copy>
              <Line gap="xs">
                {note.icon && <Icon name={note.icon} size={15} color="inkLink" />}
                <Copy variant="caption" color={note.icon ? 'inkLink' : 'inkSoft'} numberOfLines={2}>
                  {note.text}
                </Copy>
              </Line>
            </View>
            {badge && <Badge {...badge} />}
          </Spread>
          <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={24} color="inkSoft" />
        </Touch>
      </View>
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.xs },
  box: { alignItems: 'center' },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm + 2,
    paddingRight: space.md,
  },
  texts: { flex: 1, columnGap: space.xs },
  label: { flexGrow: 1, flexBasis: 150, maxWidth: '100%' },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
