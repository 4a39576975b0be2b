import { ascending, sum } from '../../utils/lists';
import { formatBytes, listOf, plural } from '../../utils/words';
import { lookUpReasonCode } from '../cases/reasonCodes';
import { printedPagesOf } from '../evidence/choices';
import { processorOf } from '../processors/processors';
import { namesOf } from './exhibits';
import { leastBytesOf } from './fit';
import { fitTestOf } from './forecast';
import { UPLOAD_LIMITS, uploadLimitOf } from './uploadLimits';

/** 0 for the first file of a required item, 1 for any other that the case cites, and 2 for the rest. */
function rankOf({ id }, { items, events }, printedIds) {
  const leads = ({ evidenceIds }) => evidenceIds.find((other) => printedIds.includes(other)) === id;
  if (items.some((item) => item.required && leads(item))) return 0;
  return [...items, ...events].some(({ evidenceIds }) => evidenceIds?.includes(id)) ? 1 : 2;
}

/**
 * Exhibits to leave out so that the rest fit, in their order. What proves least goes first, and among equals
 * the largest, so that few go. Empty if the front pages alone are over the limit.
 */
function cutsOf(dossier, plan, { exhibits, isOverPages }) {
  const fits = fitTestOf(plan);
  if (!fits([], plan.limit)) return [];
  const ids = exhibits.map(({ id }) => id);
  const areaOf = ({ tiles }) => sum(tiles, ({ printWidth, aspect }) => Math.round(printWidth ** 2 * aspect));
  const bulkOf = isOverPages ? areaOf : leastBytesOf;
  const byWorth = exhibits
    .map((exhibit) => ({ exhibit, rank: rankOf(exhibit, dossier, ids), bulk: bulkOf(exhibit) }))
    .sort((a, b) => ascending(a.rank, b.rank) || ascending(a.bulk, b.bulk));
  const kept = new Set();
  const inOrder = () => exhibits.filter((exhibit) => kept.has(exhibit));
  for (const { exhibit } of byWorth) {
    kept.add(exhibit);
    if (!fits(inOrder(), plan.limit)) kept.delete(exhibit);
  }
  return exhibits.filter((exhibit) => !kept.has(exhibit));
}

/** The other limits that would take the packet whole: the case's own processor's, or any while none is chosen. */
function roomierLimitsOf({ dispute }, plan, { exhibits }) {
  const fits = fitTestOf(plan);
  const takingIt = (keys) =>
    keys
      .map((uploadLimit) => uploadLimitOf({ ...dispute, uploadLimit }))
      .filter((limit) => fits(exhibits, limit));
  const own = processorOf(dispute.processorLabel)?.key;
  const isKnown = own in UPLOAD_LIMITS;
  return {
    ownLimit: isKnown && own !== plan.limit.key ? takingIt([own])[0] : undefined,
    otherLimits: !isKnown && plan.limit.key === 'safe' ? takingIt(Object.keys(UPLOAD_LIMITS)) : [],
    needsNetwork:
      !lookUpReasonCode(dispute.reasonCode).network &&
      fits(exhibits, { ...plan.limit, ...UPLOAD_LIMITS[plan.limit.key] }),
  };
}

export const excessTitle = ({ pageCount, byteSize, isOverPages }, limit) =>
  isOverPages
    ? `${pageCount} pages is over the limit of ${limit.pages} pages`
    : `${formatBytes(byteSize)} is over the limit of ${formatBytes(limit.bytes)}`;

function cutAdvice(cuts) {
  if (!cuts.length) return 'Shorten the statement, or leave the timeline out.';
  const [longest] = [...cuts].sort((a, b) => b.tiles.length - a.tiles.length);
  const { file, tiles } = longest;
  const fewer =
    file.pageCount > 1
      ? `a page range in ${file.fileName} (${plural(printedPagesOf(file).length, 'page')})`
      : `fewer parts of ${file.fileName} (${plural(tiles.length, 'part')})`;
  return `It fits without ${namesOf(cuts)}.${tiles.length > 1 ? ` Or tap one and choose less of it, such as ${fewer}.` : ''}`;
}

/** For a packet that is over its limit: `cuts`, the processor's `ownLimit` if that would do, and the advice. */
export function remedyOf(dossier, plan, forecast) {
  const cuts = cutsOf(dossier, plan, forecast);
  const { ownLimit, otherLimits, needsNetwork } = roomierLimitsOf(dossier, plan, forecast);
  const lines = [
    ownLimit && `${ownLimit.name} would take all of it.`,
    otherLimits.length > 0 &&
      `${listOf(otherLimits.map(({ name }) => name))} would take all of it: choose yours under Upload limit.`,
    needsNetwork &&
      'That is Mastercard’s limit. If the card is another network’s, add the reason code to the case.',
    cutAdvice(cuts),
  ];
  return { cuts, ownLimit, lines: lines.filter(Boolean) };
}
