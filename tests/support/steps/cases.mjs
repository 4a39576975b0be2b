export const casesSteps = {
  async begin(rate = '50.00') {
    await this.type('Labor rate', rate);
    await this.tap('Continue');
    this.taps = 0;
  },

  async newCase({
    amount = '200.00',
    reason = 'Not received',
    product,
    disputed = '2027-03-06',
    due = '2027-03-17',
    ...fields
  } = {}) {
    await this.tap('New Case');
    await this.type('Disputed amount', amount);
    await this.choose(reason);
    if (product) await this.choose(product);
    await this.pickDate('Dispute date', disputed);
    await this.pickDate('Response due date', due);
    await this.typeEach(fields);
    await this.tap('Save');
    await this.value('verdict');
  },

  /** In the open editor. */
  async pasteNotice(text) {
    await this.tap('Paste a notice');
    await this.type('Notice', text);
    await this.tap('Fill in the form');
  },

  /** From an open case to its copy's verdict. */
  async copyCase({ amount, due, disputed, paid, ...fields }) {
    await this.tapEach('Case options', 'Copy case');
    await this.type('Disputed amount', amount);
    if (disputed) await this.pickDate('Dispute date', disputed);
    await this.pickDate('Response due date', due);
    if (paid) await this.pickDate('Payment date', paid);
    await this.typeEach(fields);
    await this.tap('Save');
    await this.until(async () => !(await this.offers('Paste a notice')));
    await this.value('verdict');
  },

  /** Creates a case for each title, and returns to the list. */
  async newCases(...titles) {
    for (const Title of titles) {
      await this.newCase({ Title });
      await this.back();
    }
  },

  async closeCase(result, cause, fields = {}) {
    await this.tab('Outcome');
    await this.choose(result);
    await this.choose(cause);
    await this.typeEach(fields);
    await this.tap('Save outcome');
    await this.sees(`Closed: ${result}`);
  },
};
