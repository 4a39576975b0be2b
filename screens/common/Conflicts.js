import { useMemo } from 'react';

import { Banner, Button } from '../../components/ui';
import { useActions, useToday } from '../../context/WorkbenchContext';
import { conflictsOf } from '../../services/letter/conflicts';

/** Each answer that the timeline or another answer contradicts, with the way to take it back. */
export default function Conflicts({ dossier }) {
  const { chooseDefence } = useActions();
  const today = useToday();
  const conflicts = useMemo(() => conflictsOf(dossier, today), [dossier, today]);
  return conflicts.map(({ key, title, detail, chosen }) => (
    <Banner key={key} testID="conflict" tone="bad" title={title} text={detail}>
      {chosen.length > 0 &&
        chosen.map((defence) => (
          <Button
            key={defence.key}
            look="link"
            icon="undo"
            label={`Take back “${defence.label}”`}
            onPress={() => chooseDefence(dossier.dispute.id, defence.key, false)}
          />
        ))}
    </Banner>
  ));
}
