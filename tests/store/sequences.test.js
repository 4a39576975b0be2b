import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { addMonths } from 'date-fns/addMonths';
import { STATUS_KEYS } from '../../records/case';
import { listingOf } from '../../services/cases/listing';
import { Problem } from '../../utils/problem';
import { resetPhone } from '../phone/phone';
import { DETAILS } from '../support/cases';
import { openStore } from './openStore';

// Written out apart from the app's own table, so that a change to either one shows.
const LEGAL =
  `draft>evaluating draft>fighting draft>accepted draft>closed evaluating>fighting evaluating>accepted
  evaluating>closed fighting>submitted fighting>accepted fighting>closed submitted>fighting submitted>closed
  closed>fighting accepted>fighting`.split(/\s+/);
const OUTCOME = { result: 'won', recoveredMinor: 100, actualHours: 1, rootCause: 'other', notes: '' };
const FINISHED = ['closed', 'accepted'];
const countActive = (cases) => cases.filter(({ status }) => !FINISHED.includes(status)).length;

const step = fc.record({
  kind: fc.oneof(
    {
      weight: 8,
      arbitrary: fc.constantFrom('create', 'create', 'move', 'move', 'decide', 'close', 'generate'),
    },
    { weight: 1, arbitrary: fc.constantFrom('remove', 'buy', 'lapse', 'restart') },
  ),
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  status: fc.constantFrom(...STATUS_KEYS),
  note: fc.string({ unit: 'binary' }),
});

async function play(steps) {
  await resetPhone();
  let now = new Date(2027, 2, 8);
  const open = () => openStore({ clock: () => now });
  let store = await open();
  const freePackets = new Set();

  for (const [index, { kind, id: letter, status, note }] of steps.entries()) {
    const { actions, read } = store;
    const [before, wasPro] = [read.cases(), read.isPro()];
    const id = before.find((dispute) => dispute.id.startsWith(letter))?.id;
    const moves = {
      create: () => actions.createCase(`${letter}${index}`, DETAILS),
      move: () => actions.moveCase(id, status),
      decide: () => actions.setDecisionInput(id, 'winProbability', index),
      close: () => actions.saveOutcome(id, OUTCOME),
      remove: () => id && actions.deleteCase(id),
      generate: () => id && actions.generatePacket(id).then(() => wasPro || freePackets.add(id)),
      buy: () => actions.purchase('pro_monthly'),
      lapse: () => (now = addMonths(now, 2)),
      restart: () =>
        actions
          .retrySave()
          .then(open)
          .then((reopened) => (store = reopened)),
    };
    const refusal = await (async () => void (await moves[kind]()))().catch((error) => error);
    if (refusal) expect(refusal).toBeInstanceOf(Problem);
    const from = before.find((dispute) => dispute.id === id)?.status;
    const hasRoom = wasPro || countActive(before) < 3;
    const mustSucceed = {
      create: hasRoom,
      move:
        LEGAL.includes(`${from}>${status}`) && status !== 'closed' && (hasRoom || !FINISHED.includes(from)),
      decide: Boolean(id),
      close: Boolean(id) && from !== 'accepted',
      generate: wasPro || !freePackets.size || freePackets.has(id),
    };
    if (mustSucceed[kind] ?? true) expect([kind, refusal]).toEqual([kind, undefined]);
    if (kind === 'create') expect(store.read.cases()).toHaveLength(before.length + Number(hasRoom));
    if (kind === 'move' && mustSucceed.move) expect(store.read.dossier(id).dispute.status).toBe(status);

    const after = store.read.cases();
    for (const { id: each, status: to } of after) {
      const was = before.find((dispute) => dispute.id === each)?.status ?? 'draft';
      if (was !== to) expect(LEGAL).toContain(`${was}>${to}`);
      store.actions.editCase(each, { customerNote: note });
      expect(store.read.dossier(each).dispute.customerNote).toBe(note);
    }
    if (!wasPro) expect(countActive(after)).toBeLessThanOrEqual(Math.max(3, countActive(before)));
    expect(freePackets.size).toBeLessThanOrEqual(1);
  }

  await store.actions.retrySave();
  expect(JSON.parse(await AsyncStorage.getItem('listing'))).toEqual(listingOf(store.read.cases()));
  const dossiersOf = ({ read }) => Object.fromEntries(read.cases().map(({ id }) => [id, read.dossier(id)]));
  expect(dossiersOf(await open())).toEqual(dossiersOf(store));
}

test('no series of actions breaks a status rule or a free limit, blocks an edit, or is lost on restart', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 50 }), play), {
    seed: 1,
    numRuns: 40,
  }));
