import { useState } from 'react';

import DetailFields from '../../components/cases/DetailFields';
import { Button, Copy, Fold, Panel, Spread, Stack, useAnnouncement } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { space } from '../../theme/spacing';
import BusinessName from '../common/BusinessName';

/** What page 1 says, with its text ready to paste into the processor's form. */
export default function FirstPage({ dispute, contents: { statement, businessName }, onEditStatement }) {
  const { editCase, copyText } = useActions();
  const [attempt] = useAttempt();
  const [copied, setCopied] = useState(null);
  useAnnouncement(copied && 'Copied');
  const lacking = [
    !businessName && 'business name',
    !dispute.disputeId && 'dispute ID',
    !dispute.orderRef && 'order',
  ].filter(Boolean);

  const copyButton = (label, text) =>
    Boolean(text) && (
      <Button
        look="link"
        icon={copied === text ? 'check' : 'content-copy'}
        label={label}
        onPress={() => attempt(() => copyText(text).then(() => setCopied(text)))}
      />
    );

  return (
    <Panel rows>
      <Fold
        title="Names and references"
        summary={
          lacking.length ? `Not filled in: ${lacking.join(', ')}` : `${businessName} · ${dispute.disputeId}`
        }
      >
        {dispute.isRealCase && <BusinessName />}
        <DetailFields
          names={['disputeId', 'orderRef', 'customerName']}
          dispute={dispute}
          onEdit={(changes) => editCase(dispute.id, changes)}
        />
      </Fold>
      {Boolean(statement) && (
        <Stack gap="xs" style={{ padding: space.lg, paddingBottom: space.xs }}>
          <Copy variant="caption" color="inkSoft">
            {dispute.statement
              ? 'You edited this statement, so it no longer updates.'
              : 'Statement, drafted from the facts you entered'}
          </Copy>
          <Copy variant="detail" testID="statement">
            {statement}
          </Copy>
          <Spread>
            <Button look="link" icon="edit" label="Edit statement" onPress={onEditStatement} />
            {copyButton('Copy statement', statement)}
            {copyButton('Copy tracking number', dispute.trackingNumber)}
          </Spread>
        </Stack>
      )}
    </Panel>
  );
}
