import { View } from 'react-native';

import EarlierPaymentsCheck from '../../components/cases/EarlierPaymentsCheck';
import EventRow from '../../components/cases/EventRow';
import Findings from '../../components/cases/Findings';
import { Button, Copy, PageBody, SectionTitle, Stack } from '../../components/ui';
import { useActions, useToday } from '../../context/WorkbenchContext';
import { ROUTES } from '../../constants/routes';
import { citedEvents } from '../../services/letter/timeline';
import { checkEarlierPayments } from '../../services/timeline/earlierPayments';
import { startersFor } from '../../services/timeline/events';
import { factsOf } from '../../services/timeline/facts';
import { findingsOf } from '../../services/timeline/findings';
import { space } from '../../theme/spacing';
import Conflicts from '../common/Conflicts';

export default function TimelinePane({ dossier, navigation }) {
  const { dispute, events } = dossier;
  const { editCase } = useActions();
  const today = useToday();
  const starters = startersFor(dispute, events);
  const edit = (params) => navigation.navigate(ROUTES.event, { caseId: dispute.id, ...params });

  return (
    <PageBody footer={<Button look="main" icon="add" label="Add event" onPress={() => edit()} />}>
      <Conflicts dossier={dossier} />
      <Findings findings={findingsOf(dispute, events, today, dossier.items)} />
      {events.length === 0 && (
        <Copy color="inkSoft">
          Dates win and sink disputes. Add the ones you know, and the app will tell you what they mean.
        </Copy>
      )}
      <Stack gap="sm">
        {citedEvents(dossier).map((event) => (
          <EventRow key={event.id} event={event} onPress={() => edit({ eventId: event.id })} />
        ))}
      </Stack>
      {starters.length > 0 && <SectionTitle title="Dates that matter for this reason" />}
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }}>
        {starters.map(({ key, label }) => (
          <Button
            key={key}
            look="small"
            icon="add"
            label={label}
            name={`Add: ${label}`}
            onPress={() => edit({ starter: key })}
          />
        ))}
      </View>
      {dispute.reasonCategory === 'fraud' && (
        <EarlierPaymentsCheck
          payments={dispute.earlierPayments}
          check={checkEarlierPayments(factsOf(dispute, events, today))}
          onChange={(earlierPayments) => editCase(dispute.id, { earlierPayments })}
        />
      )}
    </PageBody>
  );
}
