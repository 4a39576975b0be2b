export const timelineSteps = {
  /** A starter opens its date picker by itself, so the date costs one tap. */
  async addEvent(starter, day) {
    await this.tap(`Add: ${starter}`);
    this.taps += 1;
    await this.setDate('Date', day, { isOpen: true });
    await this.tap('Save');
  },

  async addEvents(days) {
    await this.tab('Timeline');
    for (const [starter, day] of Object.entries(days)) await this.addEvent(starter, day);
  },
};
