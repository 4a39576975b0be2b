import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CheckRow, Copy, Field, Spread, Stack } from '../../components/ui';
import { space } from '../../theme/spacing';

const LONG_FROM_LINES = 20;
// A dense page is listed whole, so that a screen reader can move through it without waiting for rows.
const LINES_AT_FIRST = 120;

const INVITATIONS = {
  crop: 'Tick the first and the last line to keep.',
  cover: 'Tick a line to black it out.',
  outline: 'Tick a line to outline it.',
};

function invitationFor(tool, { reading, lines }) {
  if (lines.length) return INVITATIONS[tool];
  return reading === undefined ? 'Reading this page…' : 'No lines could be read on this page.';
}

/** Marking without a drag or a precise tap, and with a screen reader. */
export default function LineList({ marking, finds, bar }) {
  const [typed, setTyped] = useState('');
  const wanted = typed.trim().toLowerCase();
  const matches = (line) => Boolean(line?.text.toLowerCase().includes(wanted));
  // A sentence runs on, so each match brings its neighbours.
  const lines = finds.lines.filter((line, index, all) =>
    [line, all[index - 1], all[index + 1]].some(matches),
  );
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      data={lines}
      extraData={marking}
      initialNumToRender={LINES_AT_FIRST}
      ListHeaderComponent={
        <Stack gap="sm">
          {finds.lines.length >= LONG_FROM_LINES && (
            <Field
              label="Find a line"
              value={typed}
              onChange={setTyped}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
          <Spread>
            <Copy variant="label" color="inkSoft">
              {wanted && !lines.length
                ? 'No line has that. Try one word.'
                : invitationFor(marking.tool, finds)}
            </Copy>
            {bar}
          </Spread>
        </Stack>
      }
      renderItem={({ item: line }) => (
        <CheckRow
          label={line.text}
          checked={marking.holds(line)}
          onChange={(isWanted) => (isWanted ? marking.markPassages([line]) : marking.unmark(line))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg } });
