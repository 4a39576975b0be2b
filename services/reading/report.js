import { groupBy } from '../../utils/lists';
import { listOf, plural } from '../../utils/words';
import { guidanceFor } from '../checklist/guidance';
import { printedPagesOf } from '../evidence/choices';
import { isInPacket, lettersOf } from '../evidence/ordering';
import { sightOf } from '../marks/printed';
import { findsOn } from './finds';
import { readingPath } from './paths';
import { pagesToReadAhead } from './unread';

const DETAIL_NAMES = {
  card: (count) => plural(count, 'possible card number'),
  account: (count) => plural(count, 'account number'),
  email: (count) => `${count} email address${count === 1 ? '' : 'es'}`,
  note: (count) => plural(count, 'staff note'),
};

const textsOf = (details) => [...new Set(details.map(({ text }) => text).filter(Boolean))];

/** The same address may be written many times, and counts once. */
export const countDetails = (details) => textsOf(details).length + details.filter(({ text }) => !text).length;

export const groupsOfDetails = (details) =>
  [...groupBy(details, ({ kind }) => kind)].map(([kind, found]) => ({
    kind,
    found,
    name: DETAIL_NAMES[kind](countDetails(found)),
    texts: textsOf(found),
  }));

/** The first place of each fact that is not outlined anywhere yet. */
export const factsToOutline = (facts) =>
  [...groupBy(facts, ({ name }) => name).values()]
    .filter((places) => !places.some(({ isOutlined }) => isOutlined))
    .map(([first]) => first);

export const nameDetails = (details) => listOf(groupsOfDetails(details).map(({ name }) => name));

export const nameFacts = (facts) => listOf(facts.map(({ name }) => name));

export const readingContextOf = (dossier, readings, { businessName }) => ({
  dossier,
  readings,
  businessName,
});

function gather(file, { dossier, readings, businessName }) {
  const pages = printedPagesOf(file).map((page) => ({ page, reading: readings[readingPath(file, page)] }));
  const read = pages.filter(({ reading }) => reading);
  const finds = read.map(({ page, reading }) => findsOn(file, page, reading, dossier, businessName));
  const all = (name) => finds.flatMap((found) => found[name]);
  return {
    isReading: pagesToReadAhead(file, dossier.dispute).some((page) => !(readingPath(file, page) in readings)),
    isAllRead: read.length === pages.length,
    readCount: read.length,
    hasWriting: read.some(({ reading }) => reading.lines.length > 0),
    failedPages: pages.filter(({ reading }) => reading === null).map(({ page }) => page),
    details: all('details'),
    facts: all('facts'),
    trackingNumbers: all('trackingNumbers'),
  };
}

const mustShowTracking = (item) => /tracking number\b/i.test(guidanceFor(item).show ?? '');

/** An item of this file's that must show the tracking number, when none of its files seems to. */
function itemLackingTracking(file, context) {
  const { dispute, items, evidence } = context.dossier;
  const lacksIt = (other) => {
    const { isAllRead, facts } = gather(other, context);
    return isAllRead && !facts.some(({ isTracking }) => isTracking);
  };
  if (!dispute.trackingNumber.trim()) return undefined;
  return items
    .filter((item) => item.evidenceIds.includes(file.id) && mustShowTracking(item))
    .find((item) =>
      evidence.filter((other) => item.evidenceIds.includes(other.id) && isInPacket(other)).every(lacksIt),
    );
}

/** What reading has to say about a file. */
export function reportOn(file, context) {
  const { dispute } = context.dossier;
  const { trackingNumbers, ...found } = gather(file, context);
  const wantsTracking = dispute.productType === 'physical' && !dispute.trackingNumber.trim();
  return {
    ...found,
    cardCovers: file.marks.filter(
      ({ isCard, page, box }) => isCard && !sightOf({ ...file, marks: [] }, page).isHidden(box),
    ),
    offeredTracking: wantsTracking ? trackingNumbers[0] : undefined,
    itemLackingTracking: itemLackingTracking(file, context),
  };
}

/** For Packet preview: the exhibits that would print private details, as one warning or none. */
export function privateWarnings(context) {
  const { evidence } = context.dossier;
  const letters = lettersOf(evidence);
  const exposed = evidence
    .filter(isInPacket)
    .map((file) => ({ file, details: gather(file, context).details }))
    .filter(({ details }) => details.length);
  if (!exposed.length) return [];
  const lines = exposed.map(
    ({ file, details }) => `Exhibit ${letters.get(file.id)}: ${nameDetails(details)}.`,
  );
  const fix = { to: 'evidenceFile', evidenceId: exposed[0].file.id };
  return [{ key: 'private', title: 'Details that may be private will print', lines, fix }];
}
