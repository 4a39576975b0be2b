import * as fc from 'fast-check';
import sharp from 'sharp';

import { device } from '../../device';
import { partsOf } from '../../services/evidence/choices';
import { isInPacket } from '../../services/evidence/ordering';
import { ownPathsOf } from '../../services/evidence/paths';
import { captionOf } from '../../services/letter/captions';
import { range } from '../../utils/lists';
import { DETAILS, eventOf } from '../support/cases';
import { named, paper, photo, screenshot } from '../support/makeFiles.mjs';
import { imagesIn } from '../support/pdfReading.mjs';
import { addFiles, privateFile, storeWithCase } from './openStore';

const parcel = async () => named('parcel.jpg', await photo({ width: 80, height: 60 }));
const pathsOn = (folder) => device.files.list(folder);

async function storeWithFile(picked, details, parts) {
  const store = await storeWithCase(details, parts);
  await addFiles(store, [picked]);
  const dossier = (caseId = 'a') => store.read.dossier(caseId);
  const itemOf = (key, caseId) => dossier(caseId).items.find(({ templateKey }) => templateKey === key);
  return { ...store, dossier, itemOf, file: () => dossier().evidence[0] };
}

/** A long chat with one private, magenta bubble in its middle. */
async function chatWithSecret() {
  const bubble = { create: { width: 400, height: 100, channels: 3, background: 'magenta' } };
  const chat = await sharp(await screenshot({ height: 7000 }))
    .composite([{ input: bubble, left: 60, top: 3445 }])
    .toBuffer();
  return named('chat.png', await sharp(chat).resize(390).toBuffer());
}

async function showsSecret(image) {
  const magenta = Array(3).fill([0.5, -1, 0.5]);
  const strength = await sharp(image).toColourspace('srgb').recomb(magenta).png().toBuffer();
  return (await sharp(strength).stats()).channels[0].max > 100;
}

describe('what was left out', () => {
  async function secretParts({ actions, file }) {
    const { parts } = await actions.exhibitPage(file(), 1);
    const shown = await Promise.all(
      parts.map(
        ({ isLeftOut, pictures }) => !isLeftOut && showsSecret(privateFile(pictures[0].path).bytesSync()),
      ),
    );
    return range(parts.length).filter((index) => shown[index]);
  }

  async function leaveOutSecret(store) {
    const { actions, file } = store;
    const [index] = await secretParts(store);
    const part = partsOf(file(), await actions.exhibitPage(file(), 1))[index];
    await actions.choosePart('a', file().id, part, false);
    return part;
  }

  test('is in no picture after any series of rotations, look changes and page choices', async () => {
    const store = await storeWithFile(await chatWithSecret());
    const { actions, file } = store;
    const part = await leaveOutSecret(store);
    const change = fc.oneof(
      fc.record({ rotation: fc.constantFrom(0, 90, 180, 270) }),
      fc.record({ look: fc.constantFrom(null, 'screenshot', 'page', 'object') }),
      fc.record({ chosenPages: fc.constantFrom(null, [], [1]) }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 2, maxLength: 6 }), async (changes) => {
        for (const each of changes) await actions.updateEvidence('a', file().id, each);
        expect(await secretParts(store)).toEqual([]);
      }),
      { seed: 7, numRuns: 14 },
    );
    await actions.choosePart('a', file().id, part, true);
    expect(await secretParts(store)).not.toEqual([]);
  });

  test('is not in the upload copy after Rotate', async () => {
    const store = await storeWithFile(await chatWithSecret());
    const { actions, dossier, file } = store;
    async function printsSecret() {
      await actions.generatePacket('a');
      const images = imagesIn(Buffer.from(privateFile(dossier().packets.at(-1).uploadPath).bytesSync()));
      expect(images).not.toEqual([]);
      return (await Promise.all(images.map(showsSecret))).includes(true);
    }
    expect(await printsSecret()).toBe(true);
    await leaveOutSecret(store);
    await actions.updateEvidence('a', file().id, { rotation: 90 });
    expect(await printsSecret()).toBe(false);
  });
});

describe('working copies', () => {
  test('are made once, only for the pages asked for, and again when one is lost or cut short', async () => {
    const prepare = jest.fn(device.engine.prepare);
    const { actions, file } = await storeWithFile(
      await paper('Terms', 300),
      {},
      { device: { engine: { ...device.engine, prepare } } },
    );
    const [first, again] = await Promise.all([250, 250].map((page) => actions.exhibitPage(file(), page)));
    expect(again).toEqual(first);
    expect(prepare.mock.calls.map(([, { page }]) => page)).toEqual([1, 250]);

    const { path, byteSize } = first.parts[0].pictures[0];
    for (const damage of [(copy) => copy.delete(), (copy) => copy.write('cut')]) {
      damage(privateFile(path));
      await actions.exhibitPage(file(), 250);
      expect(privateFile(path).size).toBe(byteSize);
    }
  });

  test('of earlier choices are swept', async () => {
    const { actions, file } = await storeWithFile(await parcel());
    const before = await actions.exhibitPage(file(), 1);
    await actions.updateEvidence('a', file().id, { rotation: 90 });
    expect(await pathsOn('a')).not.toContain(before.parts[0].pictures[0].path);
    expect((await actions.exhibitPage(file(), 1)).parts[0].aspect).toBeCloseTo(1 / before.parts[0].aspect, 1);
  });

  test('do not outlast a file that is deleted while they are drawn', async () => {
    const draw = async (...request) => {
      const picture = await device.engine.draw(...request);
      await actions.deleteEvidence('a', file().id);
      return picture;
    };
    const { actions, file } = await storeWithFile(
      await parcel(),
      {},
      { device: { engine: { ...device.engine, draw } } },
    );
    await expect(actions.exhibitView(file(), 1, { width: 40 })).rejects.toMatchObject({ code: 'cancelled' });
    expect(await pathsOn('a')).toEqual([]);
  });
});

describe('links', () => {
  test('a file that is for the merchant stays out of the packet by every route', async () => {
    const store = await storeWithFile(await parcel(), { reasonCategory: 'other' });
    const { actions, dossier, itemOf, file } = store;
    const claim = itemOf('claim_details').id;
    expect(isInPacket(file())).toBe(true);
    actions.linkEvidence('a', claim, file().id, true);
    actions.updateEvidence('a', file().id, { included: true });
    await addFiles(store, [await paper('Claim')], 'a', claim);
    actions.linkEvidence('a', itemOf('receipt').id, dossier().evidence[1].id, true);
    expect(dossier().evidence.map(isInPacket)).toEqual([false, false]);

    actions.createCase('b', DETAILS);
    expect(await actions.filesOfOtherCases('b')).toEqual([]);
    await actions.takeFromCase('b', 'a', file().id, itemOf('receipt', 'b').id);
    expect(dossier('b').evidence.map(isInPacket)).toEqual([false]);
  });

  test('a spare file joins the packet when it answers a question, and one switched off in use stays off', async () => {
    const { actions, itemOf, file } = await storeWithFile(await parcel());
    const included = ['receipt', 'proof_of_delivery'].map((key) => {
      actions.updateEvidence('a', file().id, { included: false });
      actions.linkEvidence('a', itemOf(key).id, file().id, true);
      return file().included;
    });
    expect(included).toEqual([true, false]);
  });

  test('an unwritten caption follows the link, and is never the label of the merchant’s own item', async () => {
    const { actions, dossier, itemOf, file } = await storeWithFile(await parcel());
    actions.addItem('a', 'Ask my cousin');
    const captions = [dossier().items.at(-1), itemOf('receipt'), itemOf('proof_of_delivery')].map(
      ({ id }) => {
        actions.linkEvidence('a', id, file().id, true);
        const caption = captionOf(file(), dossier());
        actions.linkEvidence('a', id, file().id, false);
        return caption;
      },
    );
    expect(captions).toEqual(
      [/^Supporting/, /receipt/i, /carrier/i].map((words) => expect.stringMatching(words)),
    );
    expect(file().caption).toBe('');
  });

  test('deleting a file takes it out of every item and event, and reopens what it alone proved', async () => {
    const { actions, dossier, itemOf, file } = await storeWithFile(await parcel());
    const { id } = file();
    actions.linkEvidence('a', itemOf('receipt').id, id, true);
    actions.saveEvent('a', 'e', { ...eventOf('ordered', '2027-02-10'), evidenceIds: [id] });
    await actions.deleteEvidence('a', id);
    expect(itemOf('receipt')).toMatchObject({ state: 'open', evidenceIds: [] });
    expect(dossier().events.map(({ evidenceIds }) => evidenceIds)).toEqual([[]]);
    expect(await pathsOn('a')).toEqual([]);
  });

  test('a file from another case comes with its choices, and outlives that case', async () => {
    const store = await storeWithFile(await parcel());
    const { actions, dossier, itemOf } = store;
    await addFiles(store, [await paper('Terms', 3)], 'a', itemOf('receipt').id);
    const { id } = dossier().evidence[1];
    actions.choosePage('a', id, 2, false);
    actions.addMarks('a', id, [
      { page: 3, kind: 'outline', box: { x: 0.1, y: 0.05, width: 0.5, height: 0.1 } },
    ]);
    const { marks } = dossier().evidence[1];

    actions.createCase('b', DETAILS);
    const receipt = itemOf('receipt', 'b').id;
    const offered = await actions.filesOfOtherCases('b', receipt);
    expect(offered.map(({ file }) => file.fileName)).toEqual(['Terms.pdf', 'parcel.jpg']);
    await actions.takeFromCase('b', 'a', id, receipt);
    await actions.deleteCase('a');

    const [copy] = dossier('b').evidence;
    expect(copy).toMatchObject({ caseId: 'b', chosenPages: [1, 3], marks });
    expect(itemOf('receipt', 'b')).toMatchObject({ state: 'done', evidenceIds: [copy.id] });
    expect(await pathsOn('b')).toEqual(expect.arrayContaining(ownPathsOf(copy)));
    expect(await actions.exhibitPage(copy, 3)).toMatchObject({ page: 3, isBlank: false });
  });
});
