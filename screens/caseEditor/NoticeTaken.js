import { StyleSheet, View } from 'react-native';

import { Choice, Copy, Panel, useAnnouncement } from '../../components/ui';
import { stillToGive } from '../../services/notice/filling';
import { space } from '../../theme/spacing';

const TITLE = 'Check what was taken from the notice';

function Question({ question, options, form, update }) {
  const chosen = options.find(({ changes }) =>
    Object.entries(changes).every(([name, value]) => form[name] === value),
  );
  return (
    <Choice
      label={question}
      options={Object.fromEntries(options.map(({ label }) => [label, label]))}
      value={chosen?.label}
      onChange={(picked) => update(options.find(({ label }) => label === picked).changes)}
    />
  );
}

/** What the notice gave, what it left in doubt, and what the merchant still has to supply. */
export default function NoticeTaken({ notice, form, update }) {
  useAnnouncement(TITLE);
  return (
    <Panel lead testID="notice-taken">
      <Copy variant="action">{TITLE}</Copy>
      <View style={styles.facts}>
        {notice.taken.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <Copy variant="caption" color="inkSoft">
              {label}
            </Copy>
            <Copy variant="item">{value}</Copy>
          </View>
        ))}
      </View>
      {notice.questions.map((question) => (
        <Question key={question.question} {...question} {...{ form, update }} />
      ))}
      {stillToGive(notice, form).map((line) => (
        <Copy key={line} variant="label">
          {line}
        </Copy>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm },
  fact: { minWidth: '46%', maxWidth: '100%' },
});
