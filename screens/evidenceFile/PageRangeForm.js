import { Button, Field } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { formatPageRange, readPageRange } from '../../services/evidence/pageRange';
import { plural } from '../../utils/words';
import { readForm } from '../../utils/forms';

export default function PageRangeForm({ prepared: { pages, pageCount }, disabled, onChoose }) {
  const { field, submit } = useForm(
    () => ({ pages: formatPageRange(pages) }),
    (typed) => readForm({ pages: readPageRange(typed.pages, pageCount) }),
  );
  const apply = () => submit((values) => onChoose(values.pages));
  return (
    <>
      <Field
        label="Pages to include"
        hint={`It has ${plural(pageCount, 'page')}. Type a range such as 1-3, 7.`}
        autoCorrect={false}
        onSubmitEditing={apply}
        {...field('pages')}
      />
      <Button look="small" label="Use these pages" disabled={disabled} onPress={apply} />
    </>
  );
}
