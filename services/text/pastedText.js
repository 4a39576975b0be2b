// Either is about a hundred pages, and a whole packet may have 19 to 50.
export const TEXT_LIMIT = 200_000;
const LINE_LIMIT = 5000;

const inThousands = (count) => `${count / 1000},000`;
export const LIMIT_IN_WORDS = `${inThousands(TEXT_LIMIT)} characters and ${inThousands(LINE_LIMIT)} lines`;

export const TOO_LONG = `It is over the limit of ${LIMIT_IN_WORDS}. Keep only the part about this customer.`;

export const isTooLong = (text) =>
  text.length > TEXT_LIMIT || text.split('\n', LINE_LIMIT + 1).length > LINE_LIMIT;

// A terminal's colour codes, control characters and byte order marks.
const UNSEEN = /\x1B\[[\d;]{0,20}m|[\0-\x08\x0E-\x1F\x7F\uFEFF]/g;

/** The same text whichever program wrote it: one kind of line end, and nothing that cannot be seen. */
export function tidied(text) {
  const lines = text.replace(UNSEEN, '').split(/\r\n|[\r\n\u0085\u2028\u2029\f\v]/);
  const hasInk = lines.map((line) => line.trim() !== '');
  return lines.slice(hasInk.indexOf(true), hasInk.lastIndexOf(true) + 1).join('\n');
}

/** Why a text cannot be saved, if it cannot. */
export function textError(text) {
  if (text.length > TEXT_LIMIT) return TOO_LONG;
  const kept = tidied(text);
  if (isTooLong(kept)) return TOO_LONG;
  return kept ? undefined : 'Paste or type the text first.';
}

/** The name in the Evidence list, which never prints: that of the picked file, or an email's subject. */
export const nameFor = (text, pickedName) =>
  `${pickedName?.replace(/\.\w+$/, '') || /^Subject: *(\S.{0,59})/m.exec(text)?.[1] || 'Pasted text'}.pdf`;
