import { dossierWith, TODAY } from '../../tests/support/cases';
import { formatMoney } from '../../utils/money';
import { adviceForStatus } from './advice';
import { assess } from './assessment';
import { withFollowedOdds } from './odds';
import { contestedMinor } from './shares';

const SIGNS = { decimal: '.', group: ',' };

/** What Decision shows for a case at 30.00 an hour, at six in the evening. */
function seen(details, changes) {
  const dossier = dossierWith(details);
  const dispute = { ...withFollowedOdds(dossier, TODAY), ...changes };
  const assessment = assess({ ...dossier, dispute }, `${TODAY}T18:00`, SIGNS);
  return {
    ...assessment,
    dispute,
    percent: dispute.winProbability,
    verdict: assessment.figures.verdict,
    net: formatMoney(assessment.figures.net, dispute.currency, SIGNS),
    said: assessment.notes.map(({ text }) => text).join(' '),
    found: assessment.odds.findings.map(({ key }) => key),
    required: dossier.items.filter(({ required }) => required).map(({ templateKey }) => templateKey),
  };
}

const adviceWhen = (status, details) => adviceForStatus({ ...seen(details).dispute, status });

describe('disputes that are not ordinary', () => {
  const MONITORED = { amountMinor: 90_000, reasonCategory: 'fraud', reasonCode: 'Visa 10.5' };

  test('$900 with Visa 10.5 cannot be contested, whatever 3-D Secure says', () => {
    expect(seen({ ...MONITORED, defences: ['three_ds'] })).toMatchObject({
      percent: 0,
      verdict: 'accept',
      leansToAccept: true,
      obstacle: { title: 'Visa 10.5 cannot be contested' },
      required: ['receipt'],
    });
  });

  test('an earlier refund answers 10.5, though the processor may take no evidence', () => {
    const { percent, tone, obstacle, leansToAccept } = seen({
      ...MONITORED,
      answers: { refund_paid: 'yes' },
    });
    expect([percent, tone, leansToAccept]).toEqual([65, 'plain', false]);
    expect(obstacle.text).toMatch(/may still take no evidence/);
  });

  test('$400 noncompliant counts the fee to contest, and asks for it where it is not known', () => {
    const compliance = { amountMinor: 40_000, reasonCategory: 'other', reasonCode: 'noncompliant' };
    const onStripe = seen({ ...compliance, processorLabel: 'Stripe' });
    expect(onStripe).toMatchObject({
      dispute: { responseFeeMinor: 51_500 },
      net: '−$377.00',
      verdict: 'accept',
    });
    expect(onStripe.said).toMatch(/compliance case.*extra fee/);
    expect(seen({ ...compliance, amountMinor: 400_000 })).toMatchObject({
      verdict: 'fight',
      tone: 'caution',
      obstacle: { key: 'no_fee' },
    });
  });

  test('$300 insufficient_funds is final, but an inquiry about a debit is answered with the mandate', () => {
    const debit = { amountMinor: 30_000, reasonCategory: 'other', reasonCode: 'insufficient_funds' };
    expect(seen(debit)).toMatchObject({ percent: 0, verdict: 'accept', odds: { answers: [] } });
    expect(seen(debit).obstacle.text).toMatch(/new payment\. Do not refund/);
    expect(adviceWhen('accepted', debit)).not.toMatch(/Accept the dispute/);
    expect(
      seen({ ...debit, reasonCode: 'debit_not_authorized', stage: 'inquiry', answers: { mandate: 'yes' } }),
    ).toMatchObject({ obstacle: null, percent: 40, required: ['receipt', 'debit_mandate'] });
  });

  test('$100 with $20 refunded weighs each part, and is never headed Accept without a word', () => {
    const refund = { amountMinor: 10_000, refundedMinor: 2000 };
    const open = seen(refund);
    expect(open).toMatchObject({ percent: 41, verdict: 'accept', leansToAccept: false });
    expect(open.said).toMatch(/^Respond anyway, or the \$20\.00 that you refunded is paid twice/);
    expect(open.required).toContain('refund_proof');
    const conceded = seen({ ...refund, acceptSituations: ['never_sent'], done: ['refund_proof'] });
    expect([conceded.percent, contestedMinor(conceded.dispute)]).toEqual([15, 2000]);
    expect(adviceWhen('accepted', refund)).toMatch(/pays the customer twice/);
  });

  test('a refund that is only on the timeline gets its word too', () => {
    expect(seen({ amountMinor: 1900, dates: { refunded: '2027-03-01' } }).said).toMatch(
      /shows a refund\. Respond/,
    );
  });

  test('one of several parcels can win only its own value', () => {
    const partly = { defences: ['partly'], answers: { tracked: 'no' }, dates: { shipped: '2027-03-01' } };
    const { percent, reasons, dispute, found } = seen({ ...partly, suppliedMinor: 15_000 });
    expect([percent, contestedMinor(dispute), found]).toEqual([30, 15_000, []]);
    expect(reasons).toContain('Only $150.00 can be won on the facts.');
    expect(seen(partly).reasons.at(-1)).toMatch(/Half is assumed/);
    expect(contestedMinor(seen(partly).dispute)).toBe(20_000);
  });

  test('an inquiry is told that a refund may be right, and never not to refund', () => {
    const inquiry = { stage: 'inquiry', amountMinor: 1850 };
    const advice = ['fighting', 'accepted', 'submitted'].map((status) => adviceWhen(status, inquiry));
    expect(seen(inquiry).said).toMatch(/nothing has been taken yet\. A full refund ends it/);
    expect(advice.join()).not.toMatch(/not also refund/i);
    expect(adviceWhen('accepted', {})).toMatch(/Do not also refund/);
  });

  test('due today at 03:00 and seen at 18:00, the deadline has passed', () => {
    const due = { amountMinor: 90_000, dueDate: TODAY };
    expect(seen({ ...due, dueTime: '03:00' })).toMatchObject({
      verdict: 'fight',
      tone: 'plain',
      obstacle: { title: 'The deadline has passed' },
    });
    expect(seen({ ...due, dueTime: '18:30' })).toMatchObject({ tone: 'good', obstacle: null });
    expect(seen({ ...due, dueTime: '03:00', status: 'submitted' }).obstacle).toBeNull();
  });
});

describe('findings agree with the defence', () => {
  test('shipped and returned with no refund decides it, and nobody is told to wait for the scan', () => {
    const dates = { shipped: '2027-02-01', returned: '2027-02-15' };
    expect(seen({ dates })).toMatchObject({
      percent: 5,
      found: ['returned_without_refund'],
      obstacle: { title: 'It came back and no refund is recorded' },
    });
    expect(seen({ dates: { ...dates, delivered: '2027-02-20' } }).obstacle).toBeNull();
    expect(seen({ dates, defences: ['refunded'] })).toMatchObject({ percent: 65, obstacle: null, found: [] });
  });

  test('a parcel on its way is told on the card to wait, and is not pushed to accept while there is time', () => {
    const onItsWay = { answers: { tracked: 'no', acknowledged: 'no' }, dates: { shipped: '2027-03-01' } };
    expect(seen(onItsWay)).toMatchObject({ verdict: 'accept', leansToAccept: false, findings: [] });
    expect(seen(onItsWay).said).toMatch(/^Wait for the scan/);
    expect(seen({ ...onItsWay, dueDate: TODAY })).toMatchObject({ leansToAccept: true, said: '' });
  });

  test('a defence that the timeline contradicts does not count', () => {
    const percentWith = (promised) =>
      seen({ answers: { tracked: 'no' }, defences: ['not_due'], dates: { promised } }).percent;
    expect(['2027-04-01', '2027-02-01'].map(percentWith)).toEqual([45, 10]);
  });

  test('late but kept is a defence, and costs nothing', () => {
    const late = seen({ dates: { promised: '2027-02-10', delivered: '2027-02-20' } });
    expect(late.percent).toBe(seen({ dates: { delivered: '2027-02-20' } }).percent);
    expect(late.findings).toMatchObject([{ key: 'late_but_kept', effect: 'helps' }]);
  });

  test('3-D Secure overrides “the card was stolen” for as long as it can be proved', () => {
    const stolen = { reasonCategory: 'fraud', amountMinor: 50_000, acceptSituations: ['stolen'] };
    const authenticated = { ...stolen, answers: { authenticated: 'yes' } };
    expect(seen(stolen)).toMatchObject({ percent: 0, obstacle: { key: 'decided' } });
    expect(seen(authenticated)).toMatchObject({ percent: 55, obstacle: null });
    expect(seen({ ...authenticated, done: ['three_ds'] })).toMatchObject({ percent: 60, tone: 'good' });
  });

  test('a cancellation before the charge decides it, unless the charge was in arrears or the plan was used', () => {
    const dates = { renewed: '2027-03-01', canceled: '2027-02-26' };
    const obstacleWith = (details) =>
      seen({ reasonCategory: 'subscription_canceled', productType: 'digital', dates, ...details }).obstacle;
    expect(obstacleWith({ answers: { charged_first: 'yes' } }).title).toBe('Canceled before the renewal');
    expect(obstacleWith({ defences: ['in_arrears'] })).toBeNull();
    expect(obstacleWith({ answers: { period_used: 'yes' } })).toBeNull();
    expect(obstacleWith({ dates: { ...dates, used: '2027-03-02' } })).toBeNull();
  });

  test('one network’s rule carries the case only on that network’s card', () => {
    const percentOn = (reasonCode) =>
      seen({ reasonCategory: 'fraud', defences: ['cvc_mismatch'], done: ['avs_cvc'], reasonCode }).percent;
    expect(['10.4', '', '4837'].map(percentOn)).toEqual([50, 20, 15]);
  });
});

test('unanswered is unknown: a first tick raises the odds, and dates count before anything is ticked', () => {
  expect(seen({ done: ['receipt'] }).percent).toBe(35);
  expect(seen({ done: ['proof_of_delivery'] }).percent).toBe(45);
  expect(seen({ dates: { delivered: '2027-02-20' } })).toMatchObject({
    percent: 45,
    reasons: ['For you: tracking shows it delivered.'],
  });
  expect(
    seen({ answers: { tracked: 'yes' }, done: ['proof_of_delivery'], dates: { delivered: '2027-02-20' } })
      .percent,
  ).toBe(45);
});

test('an Accept that the questions could turn says so, and is not pushed until they are answered', () => {
  const undecided = { amountMinor: 12_000 };
  expect(seen(undecided)).toMatchObject({ verdict: 'accept', leansToAccept: false });
  expect(seen(undecided).gist).toMatch(/could make it a Fight/);
  expect(seen({ ...undecided, answers: { tracked: 'no', acknowledged: 'no' } }).leansToAccept).toBe(true);
  expect(seen({ amountMinor: 1900 }).leansToAccept).toBe(true);
});

test('the card names the weightiest reasons, and counts the rest', () => {
  const answers = { tracked: 'yes', right_address: 'yes', drop_off: 'yes', acknowledged: 'yes' };
  expect(seen({ answers }).gist).toBe(
    'For you: tracking shows it delivered, it went to the address on the order and 2 other points.',
  );
});

test('digital fraud with only a receipt keeps low odds, and still needs identity and usage', () => {
  const { percent, required } = seen({ reasonCategory: 'fraud', productType: 'digital', done: ['receipt'] });
  expect(percent).toBe(15);
  expect(required).toEqual(expect.arrayContaining(['buyer_identity', 'access_log']));
});

test('a service argues its contract, the approval and the refused offer, each with its own item', () => {
  const answers = { signed_contract: 'yes', as_agreed: 'yes', approved: 'yes', offer_refused: 'yes' };
  const { percent, required } = seen({ reasonCategory: 'not_as_described', productType: 'service', answers });
  expect(percent).toBe(45);
  expect(required).toEqual(expect.arrayContaining(['service_agreement', 'client_approval', 'remedy_offer']));
  expect(required).not.toContain('listing');
});

test('with no rate, $19 is not green, and the rate below which fighting pays is named', () => {
  const noRate = { amountMinor: 1900, laborRateMinor: 0, asksForRate: true };
  expect(seen({}, noRate)).toMatchObject({
    verdict: 'fight',
    tone: 'caution',
    obstacle: { text: 'Fighting pays if your time is worth less than $4.40 an hour.' },
  });
  expect(seen({}, { ...noRate, responseFeeMinor: 1500 }).obstacle.text).toMatch(/does not pay/);
  expect(seen({}, { ...noRate, asksForRate: false }).tone).toBe('good');
});

test('an accepted case keeps the obstacle that it had when it was accepted', () => {
  const acceptedOn = (day) =>
    seen(
      { amountMinor: 90_000, dueDate: '2027-03-07' },
      { status: 'accepted', acceptedAt: `${day}T12:00:00.000Z` },
    );
  expect([acceptedOn('2027-03-09').obstacle.key, acceptedOn('2027-03-06').obstacle]).toEqual([
    'overdue',
    null,
  ]);
});

test('when even a certain win would not pay, the card says so and not how good the evidence is', () => {
  expect(seen({ amountMinor: 1900, answers: { tracked: 'yes' } }).gist).toMatch(/^Even a certain win/);
});
