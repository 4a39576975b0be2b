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

  /** From the Evidence list to an exhibit's own screen. */
  openExhibit(letter) {
    return this.tap(new RegExp(`^Exhibit ${letter}\\b`));
  },

  async choosePages(letter, range) {
    await this.openExhibit(letter);
    await this.type('Pages to include', range);
    await this.tapEach('Use these pages', 'Done');
  },
};
