/** Counts an emoji or a rare ideograph as one character, not two. */
export const lengthOf = (text) => [...text].length;

export const clip = (text, limit) => [...text].slice(0, limit).join('');
