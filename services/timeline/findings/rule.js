// A rule is { key, reasons?, title, detail, holds(facts), source? } and its effect. Optional marks:
// `decisive` settles the case `unless` one of the defences or findings named holds, `conflict` is an impossible
// ordering, `tentative` never moves the odds, and `points` replaces the usual move.
export const helps = (rule) => ({ ...rule, effect: 'helps' });
export const hurts = (rule) => ({ ...rule, effect: 'hurts' });

/** A network's rule may apply unless the reason code names another network. */
export const mayBe = (network, facts) => !facts.network || facts.network === network;
