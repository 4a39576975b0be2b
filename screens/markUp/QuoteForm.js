import { useState } from 'react';

import { Button, Copy, Field, Page, PageBody, Panel, useDialog, useUnsaved } from '../../components/ui';
import { QUOTE_LIMIT } from '../../records/marks';
import { readText } from '../../utils/forms';

/** `onDone` is given the confirmed words, or nothing for no quotation. */
export default function QuoteForm({ offered, onDone, onCancel }) {
  const dialog = useDialog();
  const [typed, setTyped] = useState(offered);
  useUnsaved(typed !== offered);
  const { value } = readText(typed.replace(/\s+/g, ' '), QUOTE_LIMIT);

  async function cancel() {
    const question = ['Discard', 'Discard what you typed?', 'It has not been saved.', 'Keep editing'];
    if (typed === offered || (await dialog.confirmLoss(...question))) onCancel();
  }

  return (
    <Page title="Quote" onBack={cancel}>
      <PageBody
        footer={
          <Button look="main" label="Quote in the letter" disabled={!value} onPress={() => onDone(value)} />
        }
      >
        <Panel>
          <Copy color="inkSoft">
            The letter will quote these words and cite this exhibit.{' '}
            {offered
              ? 'Mend anything that was misread, and trim it to the part that matters.'
              : 'Type them exactly as the outline shows them.'}
          </Copy>
          <Field label="Quotation" multiline limit={QUOTE_LIMIT} value={typed} onChange={setTyped} />
          <Button look="link" label="Keep the outline without quoting" onPress={() => onDone()} />
        </Panel>
      </PageBody>
    </Page>
  );
}
