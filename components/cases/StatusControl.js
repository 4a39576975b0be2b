import { STATUSES } from '../../locales/en';
import { movesFrom } from '../../services/cases/status';
import HeaderPill from '../app/HeaderPill';
import { Touch, useDialog } from '../ui';

export default function StatusControl({ dispute, onMove }) {
  const dialog = useDialog();
  const label = STATUSES[dispute.status];
  async function chooseMove() {
    const choices = movesFrom(dispute).map((move) => ({ label: move.label, value: move }));
    const move = await dialog.choose({ title: `Status: ${label}`, choices });
    if (move) onMove(move);
  }
  return (
    <Touch label={`Status: ${label}`} onPress={chooseMove}>
      <HeaderPill label={label} icon="arrow-drop-down" />
    </Touch>
  );
}
