// Text files are read here because a phone's own runtime decodes only UTF-8, and its Blob refuses bytes.
import PostalMime from 'postal-mime';

const UTF16_BY_MARK = { 'ff,fe': 'utf-16le', 'fe,ff': 'utf-16be' };

/** A byte order mark names the encoding. Without one it is UTF-8, or else what Excel on Windows writes. */
function decode(bytes) {
  const mark = [...bytes.subarray(0, 2)].map((byte) => byte.toString(16)).join();
  try {
    return new TextDecoder(UTF16_BY_MARK[mark] ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return new TextDecoder('windows-1252').decode(bytes);
  }
}

/** The parser turns HTML into text only beside a plain part. Links keep their words and lose their addresses. */
async function wordsOf(html) {
  const part = (type, body) => `--part\nContent-Type: text/${type}; charset=utf-8\n\n${body}\n`;
  const body = html.replace(/<a\s[^<>]*>/gi, '').replace(/^--part/gm, ' $&');
  const message = `Content-Type: multipart/mixed; boundary=part\n\n${part('plain', ' ')}${part('html', body)}--part--`;
  return (await PostalMime.parse(message)).text;
}

async function readEmail(bytes) {
  const { from, to, cc, subject, headers, text, html, attachments } = await PostalMime.parse(bytes);
  return {
    from: from ? [from] : [],
    to: to ?? [],
    cc: cc ?? [],
    // As it was sent, with the sender's time zone.
    date: headers.find(({ key }) => key === 'date')?.value ?? '',
    subject: subject ?? '',
    attachmentCount: attachments.filter(({ disposition }) => disposition === 'attachment').length,
    text: (text?.trim() ? text : html && (await wordsOf(html))) ?? '',
  };
}

/** Resolves to `{ text }`, and for an email to its headers too. */
export const textOf = async (bytes, { isEmail }) => (isEmail ? readEmail(bytes) : { text: decode(bytes) });
