import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/spacing';
import Copy from './Copy';
import Icon from './Icon';
import { Grow, Stack } from './layout';
import Touch from './Touch';

/** A row of a Panel that opens in place. `forceOpen` keeps an error inside it in sight. */
export default function Fold({ title, summary, startsOpen = false, forceOpen = false, children }) {
  const [isChosen, setChosen] = useState(startsOpen);
  const isOpen = isChosen || forceOpen;
  if (forceOpen && !isChosen) setChosen(true);
  return (
    <View>
      <Touch
        label={[title, summary]}
        aria-expanded={isOpen}
        onPress={() => setChosen(!isOpen)}
        style={styles.head}
      >
        <Grow>
          <Copy variant="item">{title}</Copy>
          {Boolean(summary) && (
            <Copy variant="caption" color="inkSoft">
              {summary}
            </Copy>
          )}
        </Grow>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={24} color="inkSoft" />
      </Touch>
      {isOpen && <Stack style={styles.body}>{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
