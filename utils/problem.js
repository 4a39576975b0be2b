/** A failure whose message is written for the merchant. `code` lets a caller react to its kind. */
export class Problem extends Error {
  constructor(message, code = 'refused') {
    super(message);
    this.code = code;
  }
}

export const cancelled = () => new Problem('It was cancelled.', 'cancelled');

const OUT_OF_SPACE = /ENOSPC|no space|enough space|out of space|disk is full|SQLITE_FULL|quota/i;

export const isOutOfSpace = (error) => OUT_OF_SPACE.test(`${error?.name} ${error?.message}`);

export function explain(error) {
  if (error instanceof Problem) return error.message;
  if (isOutOfSpace(error)) return 'This device is out of storage space. Free some space and try again.';
  return `Something went wrong (${error?.message || 'no cause given'}). Nothing was lost; try again.`;
}
