import { View } from 'react-native';

import { Choice, Copy } from '../ui';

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
      <Choice even name={question.text} options={ANSWERS} value={answer} onChange={onAnswer} />
    </View>
  );
}
