export const markUpSteps = {
  /** From a file's screen: marks the lines that match with a tool, by the list that a screen reader is given. */
  async markLines(tool, ...lines) {
    await this.tap('Mark up');
    if (tool !== 'Black out') await this.choose(tool);
    await this.tap('List the lines');
    for (const line of lines) await this.tick(line);
  },

  async coverLines(...lines) {
    await this.markLines('Black out', ...lines);
    await this.tap('Save');
  },

  async quoteLines(...lines) {
    await this.markLines('Outline', ...lines);
    await this.tapEach('Quote', 'Quote in the letter', 'Save');
  },
};
