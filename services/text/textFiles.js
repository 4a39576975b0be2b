import { Problem } from '../../utils/problem';
import { plural } from '../../utils/words';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../evidence/fileTypes';
import { isTooLong, TEXT_LIMIT, tidied, TOO_LONG } from './pastedText';

// No encoding takes more for one character.
const MOST_BYTES_A_CHARACTER = 4;

export const isTextFile = (name) => /\.(txt|csv|tsv|log|eml)$/i.test(name);
export const isEmailFile = (name) => /\.eml$/i.test(name);

/** Refuses by size alone, before anything is read. Most of a large email is its attachments. */
export function checkTextFileSize(name, byteSize) {
  if (byteSize === 0) throw new Problem('It is empty.');
  if (!isEmailFile(name) && byteSize > TEXT_LIMIT * MOST_BYTES_A_CHARACTER) throw new Problem(TOO_LONG);
  if (byteSize > MAX_FILE_BYTES)
    throw new Problem(`It is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`);
}

function addressOf({ name, address, group }) {
  if (group) return group.map(addressOf).join(', ') || name;
  return name && address ? `${name} <${address}>` : name || address;
}

function emailText({ from, to, cc, date, subject, attachmentCount, text }) {
  if (!from.length && !date) throw new Problem('It is not an email. Save the message again as an .eml file.');
  const [From, To, Cc] = [from, to, cc].map((people) => people.map(addressOf).join(', '));
  const Attachments = attachmentCount > 0 && `${plural(attachmentCount, 'file')}, not shown here`;
  const headers = Object.entries({ From, To, Cc, Date: date, Subject: subject, Attachments })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}: ${value}`);
  return `${headers.join('\n')}\n\n${text.trim()}`;
}

/** What Paste text is offered, from what the page engine read in a file. */
export function offeredText(name, read) {
  if (read.text.includes('\0'))
    throw new Problem('Its content is not plain text. Open it, copy the text and use Paste text.');
  const text = tidied(isEmailFile(name) ? emailText(read) : read.text);
  if (!text) throw new Problem('It is empty.');
  if (isTooLong(text)) throw new Problem(TOO_LONG);
  return text;
}
