import { Button, Copy, Field, Line, MoneyField, Stack } from '../../components/ui';
import { caseRecord } from '../../records/case';
import { namesToOffer } from '../../services/processors/processors';
import { feeNote, termsSummary } from '../../services/processors/terms';
import Pair from './Pair';

export default function ProcessorFields({ form, field, update, currency, scene, foreignFee }) {
  const { dispute, settings, signs } = scene;
  const sale = { ...form, currency };
  const names = namesToOffer(form.processorLabel);
  // A saved case keeps its terms, so today's are told only when they are about to apply.
  const isNewChoice = currency && form.processorLabel !== dispute?.processorLabel;
  const note = [
    foreignFee ? `The notice says ${foreignFee}.` : isNewChoice && feeNote('feeMinor', sale, settings, signs),
    isNewChoice && termsSummary(sale, settings, signs),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Stack gap="xs">
      <Pair>
        <Field
          label="Processor"
          limit={caseRecord.limits.processorLabel}
          autoCorrect={false}
          {...field('processorLabel')}
        />
        <MoneyField quiet label="Dispute fee" currency={currency} signs={signs} {...field('feeMinor')} />
      </Pair>
      {names.length > 0 && (
        <Line style={{ flexWrap: 'wrap' }}>
          {names.map((name) => (
            <Button key={name} look="small" label={name} onPress={() => update({ processorLabel: name })} />
          ))}
        </Line>
      )}
      {Boolean(note) && (
        <Copy variant="caption" color="inkSoft" testID="processor-terms">
          {note}
        </Copy>
      )}
    </Stack>
  );
}
