import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import Button from './Button';
import Copy from './Copy';
import Sheet from './Sheet';

const Dialogs = createContext(null);

export const useDialog = () => useContext(Dialogs);

function Question({ title, message, choices, cancelLabel = 'Cancel', answer }) {
  const cancel = () => answer(undefined);
  return (
    <Sheet title={title} onClose={cancel}>
      {[message ?? []].flat().map((line, index) => (
        <Copy key={index} color="inkSoft">
          {line}
        </Copy>
      ))}
      {choices.map(({ value, ...button }) => (
        <Button key={button.label} {...button} onPress={() => answer(value)} />
      ))}
      <Button look={choices.length ? 'outline' : 'main'} label={cancelLabel} onPress={cancel} />
    </Sheet>
  );
}

/** The app's own dialogs, as promises. The system's alerts do nothing in a browser. */
export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);
  const dialog = useMemo(() => {
    const unanswered = [];
    const choose = (question) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        unanswered.pop()?.();
        unanswered.push(resolve);
        const asked = {
          ...question,
          answer(value) {
            resolve(value);
            // iOS cannot present a modal while one is closing, so a follow-up question takes this one over.
            setTimeout(() => setRequest((current) => (current === asked ? null : current)));
          },
        };
        setRequest(asked);
      });
    const confirm = async (label, question, look = 'main') =>
      Boolean(await choose({ ...question, choices: [{ label, look, value: true }] }));
    return {
      choose,
      confirm,
      tell: (notice) => choose({ ...notice, choices: [], cancelLabel: 'OK' }),
      /** For what cannot be undone. */
      confirmLoss: (label, title, message, cancelLabel) =>
        confirm(label, { title, message, cancelLabel }, 'danger'),
    };
  }, []);

  return (
    <Dialogs value={dialog}>
      {children}
      {request && <Question {...request} />}
    </Dialogs>
  );
}
