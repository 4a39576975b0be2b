import { Button, Copy, Panel, useDialog } from '../../components/ui';
import { useActions, useSettings } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { foundWords, restoredWords } from '../../services/export/restoreWords';
import { fullDay, localDayOf } from '../../utils/dates';
import WhileIdle from '../common/WhileIdle';

export default function YourData({ onDeleteAll }) {
  const { lastExportAt } = useSettings();
  const { exportAll, restoreExport } = useActions();
  const [attempt, isBusy] = useAttempt();
  const dialog = useDialog();

  async function restore() {
    const result = await restoreExport((found) => dialog.confirm('Restore cases', foundWords(found)));
    if (result) await dialog.tell(restoredWords(result));
  }

  return (
    <Panel>
      <Copy variant="detail" color="inkSoft">
        Phone backups leave your data out, so an export is your only copy.{' '}
        {lastExportAt ? `Last export: ${fullDay(localDayOf(lastExportAt))}.` : 'You have not made one yet.'}
      </Copy>
      <WhileIdle>
        <Button icon="archive" label="Export all data" disabled={isBusy} onPress={() => attempt(exportAll)} />
        <Button
          icon="unarchive"
          label="Restore from an export"
          disabled={isBusy}
          onPress={() => attempt(restore)}
        />
      </WhileIdle>
      <Button look="dangerLink" icon="delete-forever" label="Delete all data" onPress={onDeleteAll} />
    </Panel>
  );
}
