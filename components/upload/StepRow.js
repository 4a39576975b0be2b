import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { Button, CheckRow, Copy, Line, Touch, useAnnouncement } from '../ui';

// A text up to this long is shown whole, under its label.
const SHORT_TEXT = 80;
// With less room than this for the label, the button goes under it.
const LABEL_WIDTH = 156;

function TextPreview({ label, text }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Touch
      label={`Text for ${label}: ${text}`}
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
      style={styles.preview}
    >
      <Copy variant="caption" numberOfLines={isOpen ? undefined : 3}>
        {isOpen ? text : text.replace(/\n+/g, ' ')}
      </Copy>
    </Touch>
  );
}

/** One box of a processor's form, with what goes in it. `isCopied` is true while its text is on the clipboard. */
export default function StepRow({ step, isDone, isCopied, onTick, onHandOut }) {
  const { text, file, note, detail } = step;
  const isLong = text?.length > SHORT_TEXT;
  const verb = file ? 'Share' : isCopied ? 'Copied' : 'Copy';
  const flexBasis = LABEL_WIDTH * useWindowDimensions().fontScale;
  useAnnouncement(isCopied && 'Copied');
  return (
    <View testID="upload-step" style={styles.row}>
      <Line style={styles.line}>
        <View style={[styles.label, { flexBasis }]}>
          <CheckRow
            label={step.isVerified ? step.label : `${step.label}*`}
            name={[step.label, !step.isVerified && 'label unconfirmed']}
            detail={[isLong ? `${text.length} characters` : (text ?? detail), note]
              .filter(Boolean)
              .join('\n')}
            checked={isDone}
            onChange={onTick}
          />
        </View>
        {Boolean(text || file) && (
          <Button
            look="small"
            icon={file ? 'ios-share' : isCopied ? 'check' : 'content-copy'}
            label={verb}
            name={`${verb}: ${step.label}`}
            onPress={onHandOut}
          />
        )}
      </Line>
      {isLong && !isDone && <TextPreview label={step.label} text={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  line: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1 },
  preview: {
    marginBottom: space.xs,
    padding: space.sm,
    borderRadius: corners.small,
    backgroundColor: colors.page,
  },
});
