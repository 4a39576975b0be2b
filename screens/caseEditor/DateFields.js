import { DateField, Toggle } from '../../components/ui';
import Pair from './Pair';

export default function DateFields({ form, field, update, scene: { today, dispute } }) {
  return (
    <>
      <Pair>
        <DateField
          label="Dispute date"
          hint={
            form.disputeDate > today
              ? 'This is in the future.'
              : dispute?.isDisputeDateAssumed && 'A guess. Saving confirms it.'
          }
          {...field('disputeDate')}
        />
        <DateField label="Response due date" {...field('dueDate')} />
      </Pair>
      <Pair style={{ alignItems: 'flex-end' }}>
        <DateField optional mode="time" label="Due time" {...field('dueTime')} />
        <Toggle
          label="Only an inquiry"
          value={form.stage === 'inquiry'}
          onChange={(isInquiry) => update({ stage: isInquiry ? 'inquiry' : 'chargeback' })}
        />
      </Pair>
    </>
  );
}
