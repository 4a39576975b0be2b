/** Format 1 froze an edited statement as one text. Each of its paragraphs becomes the merchant's own. */
export const upgradeStatement = (statement) =>
  typeof statement?.text === 'string'
    ? {
        paragraphs: statement.text
          .split(/\n\s*\n/)
          .filter((text) => text.trim())
          .map((text) => ({
            key: '',
            mode: 'edited',
            role: 'further',
            text,
            exhibitIds: statement.exhibitIds ?? [],
            rests: '',
            basis: '',
          })),
      }
    : statement;
