import DetailFields from '../../components/cases/DetailFields';
import { Button, Copy, Fold, Panel, Spread, Stack } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useLetter } from '../../hooks/useLetter';
import { textOf } from '../../services/letter/letter';
import { argumentOrder } from '../../services/letter/order';
import { space } from '../../theme/spacing';
import BusinessName from '../common/BusinessName';

const SHOWN_LINES = 5;

/** How the letter opens, and the ways to change page 1. */
export default function FirstPage({ dossier, contents: { letter: printed, businessName }, onEditStatement }) {
  const { dispute, evidence } = dossier;
  const { editCase, orderEvidence } = useActions();
  const letter = useLetter(dossier);
  const order = argumentOrder(letter, evidence);
  const lacking = [
    !businessName && 'business name',
    !dispute.disputeId && 'dispute ID',
    !dispute.orderRef && 'order',
    !dispute.itemDescription && 'what was sold',
  ].filter(Boolean);

  return (
    <Panel rows>
      {printed.length > 0 && (
        <Stack gap="xs" style={{ padding: space.lg, paddingBottom: space.xs }}>
          <Copy variant="item">{dispute.statement ? 'Statement, with your edits' : 'Statement'}</Copy>
          <Copy variant="detail" testID="statement" numberOfLines={SHOWN_LINES}>
            {textOf(letter.paragraphs).replace(/\n\n/g, '\n')}
          </Copy>
          <Spread style={{ rowGap: 0 }}>
            <Button look="link" icon="edit" label="Edit statement" onPress={onEditStatement} />
            {order && (
              <Button
                look="link"
                icon="sort"
                label="Order exhibits to match"
                onPress={() => orderEvidence(dispute.id, order)}
              />
            )}
          </Spread>
        </Stack>
      )}
      <Fold
        title="Names and references"
        summary={
          lacking.length ? `Not filled in: ${lacking.join(', ')}` : `${businessName} · ${dispute.disputeId}`
        }
      >
        {dispute.isRealCase && <BusinessName />}
        <DetailFields
          names={['disputeId', 'orderRef', 'itemDescription', 'customerName']}
          dispute={dispute}
          onEdit={(changes) => editCase(dispute.id, changes)}
        />
      </Fold>
    </Panel>
  );
}
