import { nameFor, textError, tidied } from '../services/text/pastedText';
import { TEXT_PAPER, textHtml } from '../services/text/textHtml';
import { Problem } from '../utils/problem';

export const createTextActions = ({ device }, jobs, intake) => ({
  /** Typesets text into a new exhibit, or with `evidenceId` into the one whose text it replaces. */
  savePastedText: (caseId, typed, { evidenceId, itemId, name } = {}) =>
    jobs.run([caseId], async (job) => {
      if (textError(typed)) throw new Problem(textError(typed));
      const text = tidied(typed);
      job.report('Setting the text', 0.3);
      const typeset = () => job.unlessCancelled(device.print(textHtml(text), TEXT_PAPER));
      if (evidenceId) await intake.replaceFile(job, caseId, evidenceId, await typeset(), { text });
      else
        await intake.addFile(job, { caseId, itemIds: itemId ? [itemId] : [] }, nameFor(text, name), typeset, {
          text,
        });
    }),
});
