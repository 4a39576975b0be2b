export const decisionSteps = {
  async chooseDefence(label) {
    await this.tap('What is your answer?');
    await this.tick(label);
  },
};
