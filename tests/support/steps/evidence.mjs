export const evidenceSteps = {
  async attach(button, files) {
    this.taps += 1;
    await this.chooseFiles(files, () => this.tap(button));
    await this.until(() => this.offers(button));
  },

  async attachToItem(label, files, button = 'Open file') {
    await this.tap(`Details: ${label}`);
    await this.attach(button, files);
  },
};
