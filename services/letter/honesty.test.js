import { caseWith, CONTEXT, DINNER_SET, edited, printedText } from '../../tests/support/letters';
import { contentsOf } from '../packet/contents';

test('a quotation leaves an edited paragraph when its words are covered', () => {
  const dossier = edited(caseWith(DINNER_SET), (text) => text.replace('UPS delivered', 'UPS duly delivered'));
  expect(printedText(dossier)).toMatch(/duly delivered.*Left at Front Door/);
  const covered = (file) => ({
    ...file,
    marks: file.marks.flatMap((mark) => [mark, { ...mark, kind: 'cover' }]),
  });
  expect(printedText({ ...dossier, evidence: dossier.evidence.map(covered) })).not.toContain('Front Door');
});

test('a dispute date that was only assumed is nowhere in the packet', () => {
  const frontOf = (details) =>
    JSON.stringify(contentsOf(caseWith({ ...DINNER_SET, ...details }), '', CONTEXT.today));
  const told = /6 March 2027|before the dispute|Dispute opened/;
  expect(frontOf({})).toMatch(told);
  expect(frontOf({ isDisputeDateAssumed: true })).not.toMatch(told);
});

test('the carrier’s record is appealed to only when it is enclosed', () => {
  const textWith = (files) => printedText(caseWith({ answers: { tracked: 'yes' }, files }));
  expect(textWith({})).not.toContain('carrier’s record');
  expect(textWith({ scan: { proves: ['proof_of_delivery'] } })).toContain('carrier’s record shows');
});

test('a delivery after the dispute is not argued as if the customer had been wrong', () => {
  const text = printedText(caseWith({ defences: ['delivered'], dates: { delivered: '2027-03-07' } }));
  expect(text).toContain('was not received. It has since been delivered.');
});
