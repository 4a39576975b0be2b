const GOODS = '(items?|products?|goods|merchandise|services?|order|package|parcel)';
const CHARGE = '(transaction|payment|charge|purchase)';
const MONEY_BACK = '(credit|refund)';

// `anywhere` is safe in a notice's prose. `alone` is safe only in text that is known to be the reason.
const WORDS = {
  fraud: {
    anywhere: `unauthori[sz]ed ${CHARGE}|${CHARGE} (was |is |as )?(unauthori[sz]ed|not authori[sz]ed|fraudulent|unrecogni[sz]ed|not recogni[sz]ed)|(did not|does not) (authori[sz]e|recogni[sz]e)|no cardholder authori[sz]ation|(as|reason is|reason|it was) fraudulent|(as|it was) unauthori[sz]ed`,
    alone: 'fraud|fraudulent|unauthori[sz]ed|unrecogni[sz]ed|not recogni[sz]ed|no knowledge',
  },
  not_received: {
    anywhere: `${GOODS} (was |were |has |have )?(not|never) (been )?(received|delivered|provided|rendered|arrived?)|(did not|never|have not|has not) received? (it|(the|their|this|an?) ${GOODS})|non receipt of ${GOODS}`,
    alone: 'inr|^not received|^never (arrived|received)',
  },
  not_as_described: {
    anywhere: `not as described|${GOODS} (was |is )?(unacceptable|unsatisfactory|defective)|(faulty|defective) ${GOODS}|(arrived|was) (damaged|defective)`,
    alone: 'snad|defective|damaged|counterfeit|misrepresentation',
  },
  duplicate: {
    anywhere: `duplicate (${CHARGE}|processing|billing)|(charged|billed) (twice|more than once)|(paid|payment) by other means|as (a )?duplicate`,
    alone: 'duplicate|already paid',
  },
  subscription_canceled: {
    anywhere: 'subscription (was )?cancell?ed|cancell?ed (recurring|(the |their |a )?subscription)',
    alone: 'cancell?ed membership',
  },
  credit_not_processed: {
    anywhere: `${MONEY_BACK} (was |has )?(not|never) (been )?(processed|received|issued)|(did not|never|have not|has not) received? (the|their|a) ${MONEY_BACK}|customer requests credit`,
    alone: `^return$|cancell?ed ${GOODS}`,
  },
  other: {
    anywhere: 'incorrect amount|amount differs',
    alone: 'incorrect invoice|high risk order|(pre ?)?compliance|non ?compliant',
  },
};

const patternsOf = (sourceOf) =>
  Object.entries(WORDS).map(([reason, words]) => [reason, new RegExp(`\\b(${sourceOf(words)})\\b`)]);

const ANYWHERE = patternsOf(({ anywhere }) => anywhere);
const ALONE = patternsOf(({ anywhere, alone }) => `${anywhere}|${alone}`);

const matching = (patterns) => (text) => {
  const words = text
    .toLowerCase()
    .replace(/n['’]t\b/g, ' not')
    .replace(/[^a-z0-9.\n]+/g, ' ')
    .trim();
  return patterns.filter(([, pattern]) => pattern.test(words)).map(([reason]) => reason);
};

/** The reasons that processors' own words name, such as "Item not received". */
export const reasonsNamedBy = matching(ALONE);

export const reasonsMentionedIn = matching(ANYWHERE);
