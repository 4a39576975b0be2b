import { useState } from 'react';

import { Button, Copy, Field, PageBody, Panel, useUnsaved } from '../../components/ui';
import { QUOTE_LIMIT } from '../../records/marks';
import { readText } from '../../utils/forms';

/** `onDone` is given the confirmed words, or nothing for no quotation. */
export default function QuoteForm({ offered, onDone }) {
  const [typed, setTyped] = useState(offered);
  useUnsaved(typed !== offered);
  const { value, error } = readText(typed.replace(/\s+/g, ' '), QUOTE_LIMIT);
  return (
    <PageBody
      footer={
        <Button
          look="main"
          label="Quote in the letter"
          disabled={Boolean(error) || !value}
          onPress={() => onDone(value)}
        />
      }
    >
      <Panel>
        <Copy color="inkSoft">
          The letter will quote these words and cite this exhibit. Mend anything that was misread, and trim it
          to the part that matters.
        </Copy>
        <Field label="Quotation" multiline tall limit={QUOTE_LIMIT} value={typed} onChange={setTyped} />
        <Button look="link" label="Keep the outline without quoting" onPress={() => onDone()} />
      </Panel>
    </PageBody>
  );
}
