import { StyleSheet } from 'react-native';

import { Button, Copy, Grow, IconButton, Line } from '../../components/ui';
import { frameOfWriting, reshaped } from '../../services/marks/editing';
import { offeredQuotation, quotationsOf } from '../../services/marks/quotations';
import { factsToOutline, nameDetails, nameFacts } from '../../services/reading/report';
import { targets } from '../../theme/spacing';

function forCrop({ selected, add, remove }, { pageText }) {
  if (selected)
    return {
      text: 'Only the bright part prints, and its text prints larger.',
      action: ['Reset', () => remove(selected)],
    };
  const frame = pageText && frameOfWriting(pageText);
  return { text: 'Drag the handles, or draw a frame.', action: frame && ['Fit to text', () => add(frame)] };
}

function forSelection({ file, selected }, { reading }, onQuote) {
  if (selected.kind === 'cover')
    return {
      text: selected.isCard ? 'A card number, covered by the app.' : 'Drag it or its handles to adjust it.',
    };
  const confirmed = quotationsOf(file).find(({ id }) => id === selected.id);
  if (confirmed)
    return {
      text: `Quoted: “${confirmed.text}”`,
      action: ['Edit', () => onQuote(selected), 'Edit quotation'],
    };
  const offered = reading && offeredQuotation(file, selected, reading);
  if (!offered) {
    const text = 'No words were read here. If it holds some, you can type them.';
    return { text, action: ['Quote', () => onQuote({ ...reshaped(selected, selected.box), quote: '' })] };
  }
  return { text: `“${offered.quote}”`, action: ['Quote', () => onQuote({ ...selected, ...offered })] };
}

function forTool({ tool, markPassages }, { reading, lines, details, facts }) {
  const toOutline = factsToOutline(facts);
  if (tool === 'cover' && details.length) {
    const text = `In red: ${nameDetails(details)}.`;
    return { text, action: ['Cover', () => markPassages(details)] };
  }
  if (tool === 'outline' && toOutline.length)
    return {
      text: `Found ${nameFacts(toOutline)}.`,
      action: ['Outline', () => markPassages(toOutline), 'Outline what was found'],
    };
  const how = tool === 'cover' ? 'Drag over anything private' : 'Drag around what matters';
  if (lines.length) return { text: `${how}, or tap a line.` };
  if (reading === undefined) return { text: `${how}. Reading the lines…` };
  return { text: `${how}. ${reading ? 'No writing was found' : 'This page could not be read'}.` };
}

/** One row that says what can be done next. It keeps its height, so that the picture above never jumps. */
export default function NextStep({ marking, finds, onQuote }) {
  const { tool, selected, remove } = marking;
  const hasSelection = Boolean(selected) && tool !== 'crop';
  let step;
  if (tool === 'crop') step = forCrop(marking, finds);
  else step = hasSelection ? forSelection(marking, finds, onQuote) : forTool(marking, finds);
  const [label, onPress, name] = step.action || [];
  return (
    <Line style={styles.row}>
      <Grow>
        <Copy
          variant="caption"
          color="inkSoft"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
          aria-live="polite"
        >
          {step.text}
        </Copy>
      </Grow>
      {label && <Button key={label} look="small" {...{ label, name, onPress }} />}
      {hasSelection && (
        <IconButton
          icon="delete-outline"
          label="Delete mark"
          color="badInk"
          onPress={() => remove(selected)}
        />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({ row: { minHeight: targets.main } });
