import { disputeWith } from '../../tests/support/cases';
import { insightsOf } from './totals';

const ENDED = '2027-03-08T12:00:00.000Z';

/** Each row is a case's details and, unless it was accepted, its outcome. */
function insightsFor(rows) {
  const cases = rows.map(([details, outcome]) =>
    disputeWith({ feeMinor: 1500, status: outcome ? 'closed' : 'accepted', acceptedAt: ENDED, ...details }),
  );
  const outcomes = rows.flatMap(([, outcome], index) =>
    outcome
      ? { caseId: cases[index].id, actualHours: 0, rootCause: 'other', closedAt: ENDED, ...outcome }
      : [],
  );
  return insightsOf(cases, outcomes);
}

const WON = { result: 'won', recoveredMinor: 20_000 };
const LOST = { result: 'lost', recoveredMinor: 0 };

test('a win, a loss, a partial win and an accepted case add up', () => {
  const insights = insightsFor([
    [{}, { ...WON, actualHours: 2 }],
    [{ amountMinor: 6800 }, { ...LOST, actualHours: 1, rootCause: 'shipping_issue' }],
    [{ amountMinor: 31_000 }, { result: 'partial', recoveredMinor: 10_000, actualHours: 3 }],
    [{ amountMinor: 4500, acceptedCause: 'shipping_issue' }],
  ]);
  expect(insights).toMatchObject({
    winRate: 33,
    hours: 6,
    currencies: [{ recovered: 30_000, lost: 32_300, net: 12_000, fees: 6000 }],
  });
  expect(insights.currencies[0].causes).toEqual([
    { rootCause: 'other', count: 1, lost: 21_000 },
    { rootCause: 'shipping_issue', count: 2, lost: 11_300 },
  ]);
});

test('currencies are never added together', () => {
  const { currencies } = insightsFor([
    [{}, WON],
    [{ currency: 'JPY', amountMinor: 2980 }, LOST],
  ]);
  expect(currencies).toMatchObject([
    { currency: 'USD', recovered: 20_000, lost: 0 },
    { currency: 'JPY', recovered: 0, lost: 2980 },
  ]);
});

test('a returned fee counts on a win, and a response fee is forfeited on a loss', () => {
  const fees = { feeRecoverable: true, responseFeeMinor: 700 };
  expect([WON, LOST].map((outcome) => insightsFor([[fees, outcome]]).currencies[0].net)).toEqual([
    21_500, -700,
  ]);
});

test('withdrawn and accepted cases make no win rate; the sample and reopened cases make nothing', () => {
  expect(insightsFor([[{}, { ...WON, result: 'withdrawn' }], [{}]]).winRate).toBeNull();
  expect(
    insightsFor([
      [{ isRealCase: false }, WON],
      [{ status: 'fighting' }, LOST],
    ]),
  ).toBeNull();
});

test('the trend has six months, empty ones included', () => {
  const [{ trend }] = insightsFor([
    [{}, WON],
    [{}, { ...LOST, closedAt: '2026-12-15T12:00:00.000Z' }],
  ]).currencies;
  expect(trend.map(({ month, recovered, lost }) => `${month} ${recovered} ${lost}`)).toEqual([
    '2026-10 0 0',
    '2026-11 0 0',
    '2026-12 0 20000',
    '2027-01 0 0',
    '2027-02 0 0',
    '2027-03 20000 0',
  ]);
});
