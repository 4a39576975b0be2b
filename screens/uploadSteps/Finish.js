import { Button, FooterNote, useDialog } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { awaitsResponse } from '../../services/cases/status';
import { plural } from '../../utils/words';

/** The last step. The app never submits, so the merchant says when they have. `left` counts the open steps. */
export default function Finish({ form, dispute, left, onFinished }) {
  const { moveCase } = useActions();
  const [attempt] = useAttempt();
  const dialog = useDialog();
  if (!awaitsResponse(dispute)) return <Button label="Done" onPress={onFinished} />;

  async function finish() {
    const question = {
      title: `${plural(left, 'step')} not ticked`,
      message: 'Mark the case as submitted only once the processor has your response.',
    };
    if (left > 0 && !(await dialog.confirm('Mark as submitted', question))) return;
    // Whoever has uploaded a response has decided to fight, recorded or not.
    moveCase(dispute.id, 'fighting');
    moveCase(dispute.id, 'submitted');
    onFinished();
  }

  return (
    <>
      <FooterNote>{form.send}</FooterNote>
      <Button look="main" icon="task-alt" label="I uploaded it myself" onPress={() => attempt(finish)} />
    </>
  );
}
