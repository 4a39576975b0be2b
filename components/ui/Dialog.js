import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';
import { COLUMN_WIDTH, corners, space } from '../../theme/spacing';
import Button from './Button';
import Copy from './Copy';

const Dialogs = createContext(null);

export const useDialog = () => useContext(Dialogs);

function Sheet({ title, message, choices, cancelLabel = 'Cancel', answer }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(undefined)}
    >
      <View
        style={[styles.scrim, { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg }]}
      >
        <ScrollView
          key={title}
          style={styles.sheet}
          contentContainerStyle={styles.content}
          onAccessibilityEscape={() => answer(undefined)}
        >
          <Copy variant="title" role="heading" aria-level={2}>
            {title}
          </Copy>
          {[message ?? []].flat().map((line, index) => (
            <Copy key={index} color="inkSoft">
              {line}
            </Copy>
          ))}
          {choices.map(({ value, ...button }) => (
            <Button key={button.label} {...button} onPress={() => answer(value)} />
          ))}
          <Button
            look={choices.length ? 'outline' : 'main'}
            label={cancelLabel}
            onPress={() => answer(undefined)}
          />
        </ScrollView>
      </View>
    </Modal>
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
      {request && <Sheet {...request} />}
    </Dialogs>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: COLUMN_WIDTH - space.xxl,
    borderRadius: corners.lead,
    backgroundColor: colors.paper,
  },
  content: { gap: space.md, padding: space.xl },
});
