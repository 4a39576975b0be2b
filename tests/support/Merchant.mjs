import { casesSteps } from './steps/cases.mjs';
import { decisionSteps } from './steps/decision.mjs';
import { evidenceSteps } from './steps/evidence.mjs';
import { markUpSteps } from './steps/markUp.mjs';
import { packetSteps } from './steps/packet.mjs';
import { timelineSteps } from './steps/timeline.mjs';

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

  async value(testId) {
    await this.until(async () => (await this.values(testId)).length > 0);
    return (await this.values(testId))[0];
  }

  valuesOf = (...testIds) => Promise.all(testIds.map((testId) => this.value(testId)));

  /** The file that a button hands over, as { name, bytes }. */
  download = (button) => this.receive(() => this.tap(button));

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

Object.assign(
  Merchant.prototype,
  casesSteps,
  decisionSteps,
  evidenceSteps,
  markUpSteps,
  packetSteps,
  timelineSteps,
);
