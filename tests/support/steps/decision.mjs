import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = 'services/checklist/templates';
const TEMPLATES = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.json'))
  .map((name) => JSON.parse(readFileSync(`${FOLDER}/${name}`, 'utf8')));

/** The questions whose Yes chooses the defence with this label. */
const questionsChoosing = (label) =>
  TEMPLATES.flatMap(({ questions, defences }) =>
    questions.filter(({ yes }) => defences.some((one) => one.key === yes.defence && one.label === label)),
  );

export const decisionSteps = {
  async openQuestions() {
    await this.until(() => this.offers('Quick questions'));
    if (!(await this.offers('More answers'))) await this.tap('Quick questions');
    await this.until(() => this.offers('More answers'));
  },

  async answer(question, answer = 'Yes') {
    await this.openQuestions();
    this.taps += 1;
    await this.pressIn(question, answer);
  },

  /** On Decision or Checklist: by the question that chooses it, or else from the rarer answers. */
  async chooseDefence(label) {
    await this.openQuestions();
    for (const { text } of questionsChoosing(label)) if (await this.shows(text)) return this.answer(text);
    if (!(await this.offers(label, 'checkbox'))) await this.tap('More answers');
    return this.tick(label);
  },
};
