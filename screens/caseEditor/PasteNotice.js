import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, Field, Panel, Spread, useUnsaved } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { readNotice } from '../../services/notice/readNotice';

const FILE_SOURCES = [
  { picker: 'library', icon: 'image', label: 'Use a screenshot' },
  { picker: 'document', icon: 'description', label: 'Use a PDF' },
];

/** Takes a notice as text, or as a picture or PDF of it. Nothing of it is kept but what goes into the form. */
export default function PasteNotice({ today, currency, onRead }) {
  const { readNoticeFile } = useActions();
  const [attempt, isBusy] = useAttempt();
  const [picker, setPicker] = useState(null);
  const [draft, setDraft] = useState(null);
  useUnsaved(Boolean(draft?.text.trim()));

  function fillFrom(text) {
    const reading = text.trim()
      ? readNotice(text, { today, currency })
      : { error: 'There is no text to read yet.' };
    if (reading.error) return setDraft({ text, error: reading.error });
    Keyboard.dismiss();
    setDraft(null);
    return onRead(reading);
  }

  async function readFile(chosen) {
    setPicker(chosen);
    const text = await readNoticeFile(chosen);
    if (text !== null) fillFrom(text);
  }

  if (!draft)
    return <Button icon="content-paste" label="Paste a notice" onPress={() => setDraft({ text: '' })} />;

  return (
    <Panel>
      <Field
        multiline
        autoFocus
        autoCorrect={false}
        label="Notice"
        hint="The email or dashboard page. It is read on this device."
        value={draft.text}
        error={draft.error}
        onChange={(text) => setDraft({ text })}
      />
      <Button
        icon="auto-fix-high"
        label="Fill in the form"
        disabled={isBusy}
        onPress={() => fillFrom(draft.text)}
      />
      <Spread>
        {FILE_SOURCES.map(({ picker: name, ...button }) => (
          <Button
            key={name}
            look="link"
            busy={isBusy && picker === name}
            onPress={() => attempt(() => readFile(name))}
            {...button}
          />
        ))}
        <Button look="link" label="Cancel" onPress={() => setDraft(null)} />
      </Spread>
    </Panel>
  );
}
