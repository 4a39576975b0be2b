import common from './common.json';
import credit_not_processed from './credit_not_processed.json';
import duplicate from './duplicate.json';
import fraud from './fraud.json';
import not_as_described from './not_as_described.json';
import not_received from './not_received.json';
import other from './other.json';
import subscription_canceled from './subscription_canceled.json';

// A reason's points are listed strongest first. A point is made when one of its `defences` is chosen, one of
// its `provedBy` items is ticked, or one of its `shownBy` conditions holds, `unless` another point covers it.
// It cites the files of its `items`, or of `otherwise` when those have none. Its `answer` opens the letter if
// it is the strongest. A point that several reasons make is written once, under `shared`.
const REASONS = {
  fraud,
  not_received,
  not_as_described,
  duplicate,
  subscription_canceled,
  credit_not_processed,
  other,
};

const BLANK = { defences: [], provedBy: [], shownBy: [], unless: [], items: [], otherwise: [], details: [] };

export function argumentFor(reason) {
  const { first, last, shared, ...frame } = common;
  const { points, ...own } = REASONS[reason];
  return {
    ...frame,
    ...own,
    points: [...first, ...points, ...last].map((point) => ({ ...BLANK, ...shared[point.key], ...point })),
  };
}
