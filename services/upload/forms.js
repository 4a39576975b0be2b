import { processorOf } from '../processors/processors';
import FORMS from './forms.json';

// Where a form states no limit, a text is kept to a length that every known form but two accepts.
const ASSUMED_TEXT_LIMIT = 2000;

/**
 * The form of a case's processor, with only the boxes that it shows for the case's reason.
 * An unknown processor gets general steps, which have no `name` and no `asOf`.
 */
export function formOf({ processorLabel, reasonCategory }) {
  const processor = processorOf(processorLabel);
  const key = processor?.key in FORMS ? processor.key : 'general';
  const form = FORMS[key];
  return {
    textLimit: ASSUMED_TEXT_LIMIT,
    ...form,
    key,
    name: form.asOf && processor.name,
    advice: form.asOf ? undefined : processor?.advice,
    boxes: form.boxes.filter(({ reasons }) => !reasons || reasons.includes(reasonCategory)),
  };
}
