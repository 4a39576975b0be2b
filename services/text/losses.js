import { isExcerpt } from '../evidence/choices';

/**
 * Edited text is set again and its lines move, so marks cannot stay where they were. Returns the question to
 * ask first, or null when there is nothing to lose. A card number's cover is no loss: it is made again.
 */
export function lossesOnEdit(file) {
  const hides = isExcerpt(file) || file.marks.some(({ kind, isCard }) => kind === 'cover' && !isCard);
  if (hides) {
    return {
      title: 'What you hid will show again',
      lines: [
        'Editing moves the lines, so black-outs, crops and left-out pages are removed, and outlines too.',
        'Delete the private words from the text, or cover them again in Mark up after saving.',
      ],
      action: 'Save and show all',
    };
  }
  if (!file.marks.some(({ kind }) => kind === 'outline')) return null;
  return {
    title: 'Remove your outlines?',
    lines: ['Editing moves the lines, so outlines and their quotations are removed.'],
    action: 'Save without them',
  };
}
