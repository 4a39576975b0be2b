// A template is a sentence with slots, or a list of them of which the first that can be filled is used.
//   {name}    a fact; without it the sentence is not written
//   {?name}   the same, but it prints nothing, and {!name} is its opposite
//   [ … ]     a part that is left out when one of its own slots is empty
const PART = /\[([^\]]*)\]|([^[]+)/g;
const SLOT = /\{([?!]?)([^}]+)\}/g;

const asOpening = (text) => text.replace(/^(the|we) /, (word) => word[0].toUpperCase() + word.slice(1));

function fillPart(part, slots) {
  const said = [];
  let isWhole = true;
  const text = part.replace(SLOT, (_, sign, name, at) => {
    if (sign) {
      isWhole &&= slots.holds(name) === (sign === '?');
      return '';
    }
    const value = slots.valueOf(name);
    isWhole &&= Boolean(value);
    said.push(name);
    return value && part.endsWith('. ', at) ? asOpening(value) : value;
  });
  return isWhole ? { text, said } : null;
}

function fillOne(template, slots) {
  const parts = [...template.matchAll(PART)].map(
    ([, optional, required]) =>
      fillPart(optional ?? required, slots) ?? (optional === undefined ? null : { text: '', said: [] }),
  );
  if (parts.includes(null)) return '';
  parts.forEach(({ said }) => said.forEach(slots.markSaid));
  return parts.map(({ text }) => text).join('');
}

/** The sentence, or "" when the case lacks what it needs. `slots` has valueOf, holds and markSaid. */
export function fill(templates = [], slots) {
  for (const template of [templates].flat()) {
    const text = fillOne(template, slots);
    if (text) return asOpening(text).replace(/([^.])\.\.$/, '$1.');
  }
  return '';
}
