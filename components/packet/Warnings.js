import { StyleSheet } from 'react-native';

import { space } from '../../theme/spacing';
import { Copy, Grow, Icon, Panel, Touch } from '../ui';

const FIX_LABELS = {
  checklist: 'Go to the checklist',
  timeline: 'Go to the timeline',
  evidence: 'Go to the evidence',
  editor: 'Edit the case',
  statement: 'Edit the statement',
  settings: 'Open Settings',
  evidenceFile: 'Open that file',
};

/** One row a warning, each leading to where it is mended. */
export default function Warnings({ warnings, onFix }) {
  if (!warnings.length) return null;
  return (
    <Panel rows>
      {warnings.map(({ key, title, lines, fix }) => (
        <Touch
          key={key}
          testID={`warning-${key}`}
          label={[FIX_LABELS[fix.to], title, ...lines]}
          onPress={() => onFix(fix)}
          style={styles.row}
        >
          <Icon name="warning-amber" size={20} color="cautionInk" />
          <Grow>
            <Copy variant="label">{title}</Copy>
            {lines.map((line, index) => (
              <Copy key={index} variant="caption" color="inkSoft">
                {line}
              </Copy>
            ))}
          </Grow>
          <Icon name="chevron-right" size={24} color="inkSoft" />
        </Touch>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
});
