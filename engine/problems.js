import { Problem } from '../utils/problem';

export const damaged = () =>
  new Problem('It is damaged or incomplete. Save or download it again.', 'damaged');

export const needsPassword = () =>
  new Problem('It needs a password. Open it, print it to a new PDF, and add that copy.', 'password');

export const tooTall = (parts) =>
  new Problem(
    `It is too tall: it would print as more than ${parts} parts. Take shorter screenshots of what matters.`,
    'tooTall',
  );

export const unreadableHeic = () =>
  new Problem('This device could not read the image. Try a JPEG copy or a screenshot.', 'damaged');

export const missing = () => new Problem('The file is missing. Add it again.', 'missing');

export const engineFailed = (cause) =>
  Object.assign(
    new Problem('This device could not draw it. Try again, or add a screenshot of it instead.', 'engine'),
    { cause },
  );
