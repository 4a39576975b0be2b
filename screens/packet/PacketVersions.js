import PacketPanel from '../../components/packet/PacketPanel';
import { Banner, Button, Copy, Fold, Panel, useDialog } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { canMove } from '../../services/cases/status';
import { adviceForStatus } from '../../services/decision/advice';
import { plural } from '../../utils/words';

/** The PDFs made so far, newest first. They open and share on any plan. */
export default function PacketVersions({ dossier: { dispute, packets }, fingerprint }) {
  const { openPacket, sharePacket, deletePacket, moveCase } = useActions();
  const [attempt] = useAttempt();
  const dialog = useDialog();
  const [latest, ...earlier] = [...packets].reverse();
  if (!latest) return null;

  async function remove({ id, version }) {
    if (await dialog.confirmLoss('Delete', `Delete version ${version}?`, 'Both of its PDFs are deleted.'))
      await deletePacket(dispute.id, id);
  }

  const panelOf = (packet, children) => (
    <PacketPanel
      key={packet.id}
      packet={packet}
      isCurrent={packet.fingerprint === fingerprint}
      onOpen={() => attempt(() => openPacket(packet, 'review'))}
      onShare={(copy) => attempt(() => sharePacket(packet, copy))}
      onDelete={() => attempt(() => remove(packet))}
    >
      {children}
    </PacketPanel>
  );

  return (
    <>
      {panelOf(
        latest,
        <Copy variant="detail">
          Read the review draft. Send the upload copy: it leaves out the checklist, which would show the bank
          what is missing.
        </Copy>,
      )}
      {canMove(dispute, 'submitted') && (
        <Button
          icon="task-alt"
          label="I uploaded it myself"
          onPress={() => moveCase(dispute.id, 'submitted')}
        />
      )}
      {dispute.status === 'submitted' && (
        <Banner tone="good" title="Marked as submitted" text={adviceForStatus(dispute)} />
      )}
      {earlier.length > 0 && (
        <Panel rows>
          <Fold title="Earlier versions" summary={plural(earlier.length, 'version')}>
            {earlier.map((packet) => panelOf(packet))}
          </Fold>
        </Panel>
      )}
    </>
  );
}
