/** A control's name, or the first of the texts that make it up. */
export const nameLike = (name) =>
  typeof name === 'string' ? new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(, |$)`) : name;

/**
 * Uses the app by its accessible names, and counts taps: a press, a field focus or a picker's confirmation.
 * A subclass supplies the hands and eyes for a browser or a phone: press, fill, setDate, chooseFiles,
 * receive, shows, offers, values, screenText, pause, restart, setOnline and stored.
 */
export class Merchant {
  taps = 0;

  async tap(name, role = 'button') {
    this.taps += 1;
    await this.press(name, role);
  }

  async tapEach(...names) {
    for (const name of names) await this.tap(name);
  }

  tab = (name) => this.tap(name, 'tab');
  choose = (name) => this.tap(name, 'radio');
  tick = (name) => this.tap(name, 'checkbox');
  back = () => this.tap('Back');

  async type(name, text) {
    this.taps += 1;
    await this.fill(name, text);
  }

  async typeEach(fields) {
    for (const [name, text] of Object.entries(fields)) await this.type(name, text);
  }

  /** One tap opens the picker and one confirms it. */
  async pickDate(name, day) {
    this.taps += 2;
    await this.setDate(name, day);
  }

  async attach(button, files) {
    this.taps += 1;
    await this.chooseFiles(files, () => this.tap(button));
    await this.until(() => this.offers(button));
  }

  async attachToItem(label, files, button = 'Open file') {
    await this.tap(`Details: ${label}`);
    await this.attach(button, files);
  }

  async value(testId) {
    await this.until(async () => (await this.values(testId)).length > 0);
    return (await this.values(testId))[0];
  }

  valuesOf = (...testIds) => Promise.all(testIds.map((testId) => this.value(testId)));

  async begin(rate = '50.00') {
    await this.type('Labor rate', rate);
    await this.tap('Continue');
    this.taps = 0;
  }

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
  }

  /** Creates a case for each title, and returns to the list. */
  async newCases(...titles) {
    for (const Title of titles) {
      await this.newCase({ Title });
      await this.back();
    }
  }

  async chooseDefence(label) {
    await this.tap('What is your answer?');
    await this.tick(label);
  }

  /** A starter opens its date picker by itself, so the date costs one tap. */
  async addEvent(starter, day) {
    await this.tap(`Add: ${starter}`);
    this.taps += 1;
    await this.setDate('Date', day, { isOpen: true });
    await this.tap('Save');
  }

  async addEvents(days) {
    await this.tab('Timeline');
    for (const [starter, day] of Object.entries(days)) await this.addEvent(starter, day);
  }

  async closeCase(result, cause, fields = {}) {
    await this.tab('Outcome');
    await this.choose(result);
    await this.choose(cause);
    await this.typeEach(fields);
    await this.tap('Save outcome');
    await this.sees(`Closed: ${result}`);
  }

  async preview() {
    await this.tab('Evidence');
    await this.tap('Preview packet');
    await this.value('planned-pages');
  }

  /** From Packet preview to a version, through the warnings if there are any. */
  async generate(version = 1) {
    const isDone = () => this.shows(`Version ${version}`);
    await this.tap(/enerate PDF$/);
    await this.until(async () => (await this.offers('Generate anyway')) || isDone());
    if (!(await isDone())) await this.tap('Generate anyway');
    await this.sees(`Version ${version}`);
  }

  /** The file that a button hands over, as { name, bytes }. */
  download = (button) => this.receive(() => this.tap(button));
  uploadCopy = async () => (await this.download('Share upload copy')).bytes;
  reviewDraft = async () => (await this.download('Share review draft')).bytes;

  async buyPro() {
    await this.choose(/^Monthly/);
    await this.tap('Purchase');
  }

  sees = (text) => this.until(() => this.shows(text), `the text ${text}`);

  async until(isReady, what = String(isReady)) {
    const deadline = performance.now() + this.patience;
    while (!(await isReady())) {
      if (performance.now() > deadline)
        throw new Error(`Waited in vain for ${what}. On screen: ${await this.screenText()}`);
      await this.pause();
    }
  }
}
