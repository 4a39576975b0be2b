import { useState } from 'react';
import { View } from 'react-native';

import { colors } from '../../theme/colors';
import { targets } from '../../theme/spacing';
import { typography } from '../../theme/typography';
import Labelled, { boxStyle } from './Labelled';

const { fontFamily, fontSize } = typography.item;
const INPUT = {
  fontFamily,
  fontSize,
  flex: 1,
  minWidth: 0,
  minHeight: targets.least,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.ink,
};

/** The date picker draws nothing in a browser, whose own input holds the same text. */
export default function DateField({ label, value, onChange, error, hint, mode = 'date', autoFocus }) {
  const [isFocused, setFocused] = useState(false);
  return (
    <Labelled label={label} error={error} hint={hint} isFocused={isFocused}>
      <View style={boxStyle(error, isFocused)}>
        <input
          type={mode}
          autoFocus={autoFocus}
          aria-label={label}
          aria-invalid={Boolean(error)}
          max={mode === 'date' ? '2099-12-31' : undefined}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={INPUT}
        />
      </View>
    </Labelled>
  );
}
