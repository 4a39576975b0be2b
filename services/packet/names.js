// Mastercard's system takes names of at most 16 English letters and digits.
const LONGEST = 16;

/** The order's number without the words around it: "7" from "Bestellung 7", and "AB1042" from "#AB-1042". */
function referenceOf(orderRef) {
  const words = orderRef
    .normalize('NFKC')
    .trim()
    .split(/[\s#]+/);
  const numbered = words.filter((word) => /\d/.test(word));
  return (numbered.length ? numbered : words)
    .join('')
    .normalize('NFD')
    .replace(/[^A-Za-z0-9]/g, '')
    .replace(/^order/i, '');
}

/** A reference that is too long is left out, since a piece of one would name another order. */
function named(word, { orderRef }, otherwise) {
  const reference = referenceOf(orderRef);
  return `${reference && (word + reference).length <= LONGEST ? word + reference : otherwise}.pdf`;
}

export const packetNames = (dispute) => ({
  upload: named('Order', dispute, 'Evidence'),
  review: named('Draft', dispute, 'ReviewDraft'),
});

/** The name of the file for one slot of a form, such as "Shipping1042.pdf". */
export const slotFileName = (slotName, dispute) => named(slotName, dispute, slotName.slice(0, LONGEST));
