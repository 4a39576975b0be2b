import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { corners, space } from '../../theme/spacing';
import { Copy, Touch } from '../ui';

const ANSWERS = { yes: 'Yes', no: 'No', unsure: 'Not sure' };

function noteOn({ question, stated, shown, shownBy }) {
  if (!shown || shown === stated) return question.help;
  if (!stated) return `Taken from your ${shownBy}.`;
  return `Your ${shownBy} says ${ANSWERS[shown]}.`;
}

export default function QuestionRow({ entry, onAnswer }) {
  const { question, answer } = entry;
  const note = noteOn(entry);
  return (
    <View>
      <Copy variant="item">{question.text}</Copy>
      {Boolean(note) && (
        <Copy variant="caption" color="inkSoft">
          {note}
        </Copy>
      )}
      <View role="radiogroup" aria-label={question.text} style={styles.answers}>
        {Object.entries(ANSWERS).map(([key, label]) => (
          <Touch
            key={key}
            role="radio"
            label={label}
            accessibilityHint={question.text}
            aria-checked={key === answer}
            onPress={() => onAnswer(key)}
            style={styles.target}
          >
            <View style={[styles.chip, key === answer && styles.chosen]}>
              <Copy variant="label" color={key === answer ? 'inkInverse' : 'ink'}>
                {label}
              </Copy>
            </View>
          </Touch>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { flexGrow: 1, flexBasis: 72, paddingVertical: space.xs },
  chip: {
    alignItems: 'center',
    padding: space.sm + 1,
    borderWidth: 1,
    borderRadius: corners.pill,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  chosen: { borderColor: colors.selected, backgroundColor: colors.selected },
});
