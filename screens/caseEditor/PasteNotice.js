import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, Cells, Field, Page, PageBody, Panel, useDialog, useUnsaved } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { readNotice } from '../../services/notice/readNotice';

const FILE_SOURCES = {
  library: { icon: 'image', label: 'Use a screenshot' },
  document: { icon: 'description', label: 'Use a PDF' },
};

/** Takes a notice as text, or as a picture or PDF of it. Nothing of it is kept but what goes into the form. */
export default function PasteNotice({ today, currency, onRead, onClose }) {
  const { readNoticeFile } = useActions();
  const dialog = useDialog();
  const [attempt, isBusy] = useAttempt();
  const [picker, setPicker] = useState(null);
  const [{ text, error }, setDraft] = useState({ text: '' });
  const hasText = Boolean(text.trim());
  useUnsaved(hasText);

  function fillFrom(notice) {
    const reading = readNotice(notice, { today, currency });
    if (reading.error) return setDraft({ text: notice, error: reading.error });
    Keyboard.dismiss();
    onRead(reading);
    return onClose();
  }

  async function readFile(chosen) {
    setPicker(chosen);
    const notice = await readNoticeFile(chosen);
    if (notice !== null) fillFrom(notice);
  }

  async function leave() {
    const loss = 'Nothing has been taken from it.';
    if (!hasText || (await dialog.confirmLoss('Discard', 'Discard this notice?', loss, 'Keep editing')))
      onClose();
  }

  return (
    <Page title="From the notice" onBack={leave}>
      <PageBody
        footer={
          <Button look="main" label="Fill in the form" disabled={isBusy} onPress={() => fillFrom(text)} />
        }
      >
        <Panel>
          <Field
            multiline
            rows={8}
            autoFocus
            autoCorrect={false}
            label="Notice"
            hint="Paste the email, or the text of the dispute’s page. It is read on this device."
            value={text}
            error={error}
            onChange={(typed) => setDraft({ text: typed })}
          />
        </Panel>
        <Cells>
          {Object.entries(FILE_SOURCES).map(([name, button]) => (
            <Button
              key={name}
              look="small"
              busy={isBusy && picker === name}
              onPress={() => attempt(() => readFile(name))}
              {...button}
            />
          ))}
        </Cells>
      </PageBody>
    </Page>
  );
}
