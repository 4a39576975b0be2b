import { StyleSheet } from 'react-native';

import { space } from '../../theme/spacing';
import { Badge, Copy, Grow, Icon, Line, Touch } from '../ui';

/** A file in a list. `isUnwritten` greys a caption that the merchant did not write. */
export default function EvidenceRow({
  thumbnail,
  place,
  isPrinted = true,
  caption,
  isUnwritten = false,
  detail,
  note,
  linkedLabels = [],
  flags = [],
  icon = 'chevron-right',
  ...touch
}) {
  return (
    <Touch
      label={[place, detail, caption, note, ...linkedLabels, ...flags.map(({ label }) => label)]}
      style={styles.row}
      {...touch}
    >
      {thumbnail}
      <Grow>
        {Boolean(place) && (
          <Copy variant="caption" color="inkSoft" numberOfLines={1}>
            <Copy variant="badge" color={isPrinted ? 'inkLink' : 'noteInk'}>
              {place}
            </Copy>
            {detail && ` · ${detail}`}
          </Copy>
        )}
        <Copy variant="item" color={isUnwritten ? 'inkSoft' : 'ink'} numberOfLines={2}>
          {caption}
        </Copy>
        {Boolean(note) && (
          <Copy variant="caption" color="inkSoft" numberOfLines={2}>
            {note}
          </Copy>
        )}
        {linkedLabels.length > 0 && (
          <Line gap="xs">
            <Icon name="link" size={15} color="goodInk" />
            <Copy variant="caption" color="goodInk" numberOfLines={1}>
              {linkedLabels.join(', ')}
            </Copy>
          </Line>
        )}
        {flags.length > 0 && (
          <Line gap="xs" style={styles.flags}>
            {flags.map((flag) => (
              <Badge key={flag.label} {...flag} />
            ))}
          </Line>
        )}
      </Grow>
      <Icon name={icon} color="inkSoft" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  flags: { flexWrap: 'wrap', paddingTop: space.xs },
});
