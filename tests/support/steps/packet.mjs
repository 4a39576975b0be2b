const warningsIn = (text) => /Generate with these warnings(.*)Generate anyway/s.exec(text)?.[1] ?? '';

export const packetSteps = {
  async preview() {
    await this.tab('Evidence');
    await this.tap('Preview packet');
    await this.pagesAreShown();
  },

  pagesAreShown() {
    const has = async (testId) => (await this.values(testId)).length > 0;
    return this.until(
      async () => (await has('planned-pages')) || (await has('packet-size')),
      'the packet’s pages',
    );
  },

  /** From Packet preview to a version, through the warnings if there are any. */
  async generate(version = 1) {
    const isDone = () => this.shows(`Version ${version}`);
    await this.pagesAreShown();
    await this.tap(/enerate PDF$/);
    // Pages that were still being read may bring a second question, and an answered one takes a moment to go.
    const answered = [''];
    await this.until(async () => {
      const question = (await this.offers('Generate anyway')) ? warningsIn(await this.screenText()) : '';
      if (answered.includes(question)) return isDone();
      answered.push(question);
      await this.tap('Generate anyway');
      return false;
    }, `version ${version}`);
  },

  async leaveOut(fileName) {
    if (!(await this.offers(`Include ${fileName}`, 'checkbox'))) await this.tap('What to include');
    await this.tick(`Include ${fileName}`);
  },

  async uploadCopy() {
    return (await this.download('Share upload copy')).bytes;
  },

  async reviewDraft() {
    return (await this.download('Share review draft')).bytes;
  },
};
