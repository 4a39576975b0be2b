import { useState } from 'react';
import { View } from 'react-native';

import ChoiceRow from '../../components/decision/ChoiceRow';
import QuestionRow from '../../components/decision/QuestionRow';
import { Button, Copy, Stack, useDialog, useScrollToTop } from '../../components/ui';
import { useActions, useSigns } from '../../context/WorkbenchContext';
import { laidOut, withAnswer } from '../../services/decision/choices';
import { formatMoney } from '../../utils/money';

const GROUPS = [
  { title: 'Other defences', isDefence: true },
  { title: 'Better to accept when', isDefence: false },
];

/** The quick questions, what may explain a No under each, and the rarer answers, folded again once one is chosen. */
export default function Questions({ dossier, answers }) {
  const { dispute } = dossier;
  const { answerQuestion, chooseDefence, chooseSituation, setShare } = useActions();
  const signs = useSigns();
  const dialog = useDialog();
  const scrollToTop = useScrollToTop();
  const [showsAll, setShowsAll] = useState(false);
  const { asked, chosen, others } = laidOut(dispute, answers);

  async function answer(key, value) {
    const refunded = formatMoney(dispute.refundedMinor, dispute.currency, signs);
    const erasesRefund = dispute.refundedMinor > withAnswer(dispute, key, value).refundedMinor;
    const loss = 'This answer replaces the amount that you entered.';
    if (!erasesRefund || (await dialog.confirmLoss('Replace it', `Clear the refund of ${refunded}?`, loss)))
      answerQuestion(dispute.id, key, value);
  }

  const row = (choice) => (
    <ChoiceRow
      key={choice.key}
      {...{ choice, dispute, signs }}
      onShare={(minor) => setShare(dispute.id, choice.key, minor)}
      onChoose={(isChosen) => {
        (choice.isDefence ? chooseDefence : chooseSituation)(dispute.id, choice.key, isChosen);
        // The page shortens, and what the choice did to the verdict is at its top.
        if (showsAll) scrollToTop();
        setShowsAll(false);
      }}
    />
  );

  return (
    <Stack gap="sm">
      {asked.map(({ followUps, ...entry }) => (
        <View key={entry.question.key}>
          <QuestionRow entry={entry} onAnswer={(value) => answer(entry.question.key, value)} />
          {followUps.length > 0 && !followUps[0].isChosen && (
            <Copy variant="caption" color="inkSoft">
              {entry.question.no.advice ?? 'Tick one if it applies:'}
            </Copy>
          )}
          {followUps.map(row)}
        </View>
      ))}
      <View>
        {chosen.map(row)}
        {others.length > 0 && (
          <Button
            look="link"
            icon={showsAll ? 'expand-less' : 'expand-more'}
            label={showsAll ? 'Fewer answers' : 'More answers'}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </View>
      {showsAll &&
        GROUPS.map(({ title, isDefence }) => {
          const group = others.filter((choice) => choice.isDefence === isDefence);
          return (
            group.length > 0 && (
              <View key={title}>
                <Copy variant="action">{title}</Copy>
                {group.map(row)}
              </View>
            )
          );
        })}
    </Stack>
  );
}
