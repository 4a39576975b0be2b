// A letter in "What it shows" belongs to a file.
import * as fc from 'fast-check';
import { lettersOf } from '../../services/evidence/ordering';
import { captionOf } from '../../services/letter/captions';
import { letterWarnings } from '../../services/letter/warnings';
import { contentsOf } from '../../services/packet/contents';
import { DETAILS, TODAY } from '../support/cases';
import { paper } from '../support/makeFiles.mjs';
import { addFiles, storeWithCase } from './openStore';

/** The third file's caption cites the second. */
async function storeWithCitation(caption = 'The same parcel as in Exhibit B') {
  const store = await storeWithCase();
  await addFiles(store, await Promise.all(['Receipt', 'Label', 'Photo'].map((title) => paper(title))));
  const [receipt, label, photo] = store.read.dossier('a').evidence.map(({ id }) => id);
  store.actions.updateEvidence('a', photo, { caption });
  return { ...store, receipt, label, photo };
}

function printed({ read }, caseId = 'a') {
  const dossier = read.dossier(caseId);
  const file = dossier.evidence.find(({ fileName }) => fileName.startsWith('Photo'));
  const warnings = letterWarnings(dossier, contentsOf(dossier, '', TODAY), TODAY);
  return [captionOf(file, dossier), warnings.some(({ key }) => key === 'caption-letter')];
}

test('it follows its file through any series of moves, and comes back with a file that was left out', async () => {
  const store = await storeWithCitation();
  const { actions, read, receipt, label, photo } = store;
  const step = fc.tuple(fc.constantFrom(receipt, label, photo), fc.integer({ min: 0, max: 2 }), fc.boolean());
  fc.assert(
    fc.property(step, ([id, place, included]) => {
      actions.moveEvidence('a', id, place);
      if (id !== photo) actions.updateEvidence('a', id, { included });
      const letter = lettersOf(read.dossier('a').evidence).get(label);
      const cited = letter ? `Exhibit ${letter}` : '[removed exhibit]';
      expect(printed(store)).toEqual([`The same parcel as in ${cited}`, !letter]);
    }),
    { seed: 1, numRuns: 60, endOnFailure: true },
  );
});

test('retyped after a move, it means the letters of that day', async () => {
  const store = await storeWithCitation();
  store.actions.moveEvidence('a', store.label, 0);
  store.actions.updateEvidence('a', store.photo, { caption: 'The order in Exhibit B' });
  store.actions.moveEvidence('a', store.receipt, 2);
  expect(printed(store)).toEqual(['The order in Exhibit C', false]);
});

test('a letter that names no file stays as typed, and is warned of', async () => {
  const store = await storeWithCitation('Exhibit F of the lease');
  store.actions.moveEvidence('a', store.label, 0);
  expect(printed(store)).toEqual(['Exhibit F of the lease', true]);
});

test('in a copied case it means the copy, and in another case it never means a stranger', async () => {
  const store = await storeWithCitation('The parcel (Exhibit B)');
  const { actions, read, photo } = store;
  await actions.copyCase('b', 'a', DETAILS);
  actions.moveEvidence('b', read.dossier('b').evidence[1].id, 0);
  expect(printed(store, 'b')).toEqual(['The parcel (Exhibit A)', false]);

  actions.createCase('c', DETAILS);
  await addFiles(store, [await paper('One'), await paper('Two')], 'c');
  await actions.takeFromCase('c', 'a', photo);
  expect(printed(store, 'c')).toEqual(['The parcel', false]);
});
