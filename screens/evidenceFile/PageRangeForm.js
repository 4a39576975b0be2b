import { Button, Cells, Field } from '../../components/ui';
import { useForm } from '../../hooks/useForm';
import { formatPageRange, readPageRange } from '../../services/evidence/pageRange';
import { readForm } from '../../utils/forms';

export default function PageRangeForm({ pages, pageCount, onChoose }) {
  const { field, submit } = useForm(
    () => ({ pages: formatPageRange(pages) }),
    (typed) => readForm({ pages: readPageRange(typed.pages, pageCount) }),
  );
  const apply = () => submit((values) => onChoose(values.pages));
  return (
    <>
      <Field
        label="Pages to include"
        hint="Such as 1-3, 7."
        autoCorrect={false}
        onSubmitEditing={apply}
        {...field('pages')}
      />
      <Cells>
        <Button look="small" label="Use these pages" onPress={apply} />
        <Button
          look="small"
          label={pages.length ? 'Untick all' : 'Tick all'}
          onPress={() => onChoose(pages.length ? [] : null)}
        />
      </Cells>
    </>
  );
}
