export const packetSteps = {
  async preview() {
    await this.tab('Evidence');
    await this.tap('Preview packet');
    await this.value('planned-pages');
  },

  /** From Packet preview to a version, through the warnings if there are any. */
  async generate(version = 1) {
    const isDone = () => this.shows(`Version ${version}`);
    await this.tap(/enerate PDF$/);
    await this.until(async () => (await this.offers('Generate anyway')) || isDone());
    if (!(await isDone())) await this.tap('Generate anyway');
    await this.sees(`Version ${version}`);
  },

  async uploadCopy() {
    return (await this.download('Share upload copy')).bytes;
  },

  async reviewDraft() {
    return (await this.download('Share review draft')).bytes;
  },
};
