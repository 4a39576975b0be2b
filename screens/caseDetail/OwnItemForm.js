import { Button, Field, Panel } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useForm } from '../../hooks/useForm';
import { ITEM_LIMITS } from '../../services/checklist/checklist';
import { readForm, readText } from '../../utils/forms';

const readItemForm = ({ label }) =>
  readForm({ label: readText(label, ITEM_LIMITS.label, 'Say what the item is.') });

export default function OwnItemForm({ caseId, onAdded }) {
  const { addItem } = useActions();
  const { field, submit } = useForm(() => ({ label: '' }), readItemForm);
  const add = () => submit(({ label }) => addItem(caseId, label)) && onAdded();
  return (
    <Panel>
      <Field
        autoFocus
        label="Your item"
        limit={ITEM_LIMITS.label}
        onSubmitEditing={add}
        {...field('label')}
      />
      <Button look="small" label="Add item" onPress={add} />
    </Panel>
  );
}
