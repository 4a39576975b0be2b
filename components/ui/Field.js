import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors } from '../../theme/colors';
import { space, targets } from '../../theme/spacing';
import { typography } from '../../theme/typography';
import { lengthOf } from '../../utils/text';
import { readText } from '../../utils/forms';
import Copy from './Copy';
import Labelled, { boxStyle } from './Labelled';
import { forgetTap } from './secondTap';

const COUNTER_FROM = 0.8;

/** Text past `limit` is counted and refused, never cut. */
export default function Field({
  label,
  name = label,
  value,
  onChange,
  onBlur,
  error,
  hint,
  limit,
  prefix,
  suffix,
  large = false,
  multiline = false,
  tall = false,
  ...input
}) {
  const [isFocused, setFocused] = useState(false);
  const length = limit ? lengthOf(value.trim()) : 0;
  const problem = error ?? (limit && readText(value, limit).error);
  const affix = (text, variant) =>
    Boolean(text) && (
      <Copy variant={variant} color="inkSoft" style={styles.affix} aria-hidden>
        {text}
      </Copy>
    );
  return (
    <Labelled
      label={label}
      error={problem}
      hint={length > limit * COUNTER_FROM ? `${length} / ${limit}` : hint}
      isFocused={isFocused}
    >
      <View style={boxStyle(problem, isFocused)}>
        {affix(prefix, large ? 'title' : 'item')}
        <TextInput
          aria-label={name}
          aria-invalid={Boolean(problem)}
          value={value}
          onChangeText={(text) => {
            forgetTap();
            onChange(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          multiline={multiline}
          autoComplete="off"
          placeholderTextColor={colors.inkSoft}
          style={[
            styles.input,
            large && styles.large,
            multiline && styles.multiline,
            tall && styles[isFocused ? 'tallForTyping' : 'tall'],
          ]}
          {...input}
        />
        {affix(suffix, 'detail')}
      </View>
    </Labelled>
  );
}

// A line height on a one-line input sets its text off-centre on iOS.
const { lineHeight, ...oneLine } = typography.item;

const styles = StyleSheet.create({
  input: {
    ...oneLine,
    flex: 1,
    width: 0,
    minWidth: targets.least,
    minHeight: targets.main - 3,
    padding: 0,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { fontFamily: typography.display.fontFamily, fontSize: typography.display.fontSize },
  multiline: {
    ...typography.prose,
    minHeight: 96,
    maxHeight: 220,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  tall: { minHeight: 480, maxHeight: 480 },
  // Short enough to show whole above the keyboard.
  tallForTyping: { minHeight: 220 },
  affix: { flexShrink: 0 },
});
