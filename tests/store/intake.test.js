import { device } from '../../device';
import { MAX_FILE_BYTES } from '../../services/evidence/fileTypes';
import { stemOf } from '../../services/evidence/paths';
import { remarkTexts } from '../../services/evidence/remarks';
import { allFiles } from '../phone/phone';
import { heicPhotos, invoices, named, paper, photo, screenshot, textPdf } from '../support/makeFiles.mjs';
import { addFiles, openStore, restore, snapshot, storeWithCase } from './openStore';

const smallPhoto = (seed) => photo({ seed, width: 80, height: 60 });
const cut = (bytes) => bytes.subarray(0, bytes.length - 200);
const namesIn = ({ read }) => read.dossier('a').evidence.map(({ fileName }) => fileName);
const causesIn = ({ read }) =>
  Object.fromEntries((read.session().notAdded?.refused ?? []).map(({ name, cause }) => [name, cause]));

async function added(files) {
  const store = await storeWithCase();
  await addFiles(store, files);
  return { ...store, evidence: store.read.dossier('a').evidence, causes: causesIn(store) };
}

/** A store whose device calls `before` with each picked file's name ahead of copying it in. */
function storeWatchingCopies(before) {
  const { incoming } = device.files;
  const copyTo = async (source, path) => {
    await before(source.name);
    return incoming.copyTo(source, path);
  };
  return storeWithCase({}, { device: { files: { ...device.files, incoming: { ...incoming, copyTo } } } });
}

const until = ({ subscribe }, isReady) =>
  new Promise((resolve) => (isReady() ? resolve() : subscribe(() => isReady() && resolve())));

test('a batch names each file that it refuses, keeps the rest, and leaves no copy behind', async () => {
  const [jpeg, pdf, [heic]] = [await smallPhoto(), await textPdf('Receipt'), await heicPhotos(1)];
  const { evidence, causes } = await added([
    named('empty.pdf', Buffer.alloc(0)),
    named('cut.pdf', cut(pdf)),
    named('cut.jpg', cut(jpeg)),
    named('cut.png', cut(await screenshot({ height: 400 }))),
    named('cut.heic', cut(heic.buffer)),
    named('photo.pdf', jpeg),
    named('page.gif', Buffer.from('GIF89a')),
    await paper('locked', 1, (document) => document.encrypt({ userPassword: 'open', ownerPassword: 'own' })),
    named('no extension', Buffer.concat([pdf, Buffer.from('<script>var object;</script>')])),
  ]);
  expect(evidence.map(({ fileName, mimeType }) => [fileName, mimeType])).toEqual([
    ['photo.pdf', 'image/jpeg'],
    ['no extension', 'application/pdf'],
  ]);
  const damaged = expect.stringMatching(/damaged.* again/);
  expect(causes).toEqual({
    'empty.pdf': 'It is empty. Save or download it again.',
    'cut.pdf': damaged,
    'cut.jpg': damaged,
    'cut.png': damaged,
    'cut.heic': damaged,
    'page.gif': expect.stringContaining('It is a GIF image'),
    'locked.pdf': expect.stringContaining('needs a password'),
  });
  expect(allFiles().filter(({ uri }) => !evidence.some((file) => uri.includes(stemOf(file))))).toEqual([]);
});

test('25 MB is allowed and one byte more is not; so are 60 files and the 61st', async () => {
  const [jpeg, [invoice]] = [await smallPhoto(), await invoices(1)];
  const padded = (size) => named(`${size}.jpg`, Buffer.concat([jpeg], size));
  const copies = Array.from({ length: 60 }, (_, index) => named(`${index + 1}.pdf`, invoice.buffer));
  const store = await added([padded(MAX_FILE_BYTES), padded(MAX_FILE_BYTES + 1), ...copies]);
  expect(store.evidence).toHaveLength(60);
  expect(store.causes).toEqual({
    '26214401.jpg': expect.stringContaining('It is larger than the limit of 25 MB.'),
    '60.pdf': expect.stringContaining('A case holds at most 60 files.'),
  });
});

test('backing out of a picker changes nothing', async () => {
  expect(await added(null)).toMatchObject({ evidence: [], causes: {} });
});

test('files are worked on together, and keep the order in which they were picked', async () => {
  let release;
  const lastHasStarted = new Promise((resolve) => (release = resolve));
  const store = await storeWatchingCopies((name) =>
    name === 'invoice-1.pdf' ? lastHasStarted : name === 'invoice-6.pdf' && release(),
  );
  const picked = await invoices(6);
  await addFiles(store, picked);
  expect(namesIn(store)).toEqual(picked.map(({ name }) => name));
});

describe('an import that stops part-way names the refusals and the files not added', () => {
  async function stoppedAtThird(stop) {
    const store = await storeWatchingCopies(async (name) => {
      if (name !== 'invoice-2.pdf') return;
      await until(store, () => store.read.session().job?.label === 'Adding file 3 of 4');
      await stop(store);
    });
    const [first, ...rest] = await invoices(3);
    await addFiles(store, [first, named('empty.pdf', Buffer.alloc(0)), ...rest]).catch(() => {});
    return store;
  }

  function expectNamed(store, cause) {
    expect(namesIn(store)).toEqual(['invoice-1.pdf']);
    expect(causesIn(store)).toEqual({
      'empty.pdf': expect.stringContaining('empty'),
      'invoice-2.pdf': expect.stringContaining(cause),
      'invoice-3.pdf': expect.stringContaining(cause),
    });
  }

  test('on Cancel', async () => {
    expectNamed(await stoppedAtThird(({ actions }) => actions.cancelJob('a')), 'You cancelled');
  });

  test('at every start, until it is dismissed', async () => {
    let atStop;
    await stoppedAtThird(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      atStop = await snapshot();
    });
    await restore(atStop);
    expectNamed(await openStore(), 'The app was closed');
    const reopened = await openStore();
    expectNamed(reopened, 'The app was closed');
    reopened.actions.dismissNotAdded('a');
    await reopened.actions.retrySave();
    expect(causesIn(await openStore())).toEqual({});
  });
});

test('a text file is not kept, and its text is offered instead', async () => {
  const log = named('log.csv', Buffer.from('Time,Address\n09:30,203.0.113.7'));
  const offer = { caseId: 'a', name: 'log.csv', text: log.buffer.toString() };
  const store = await storeWithCase();
  expect(await addFiles(store, [log])).toEqual(offer);
  expect([causesIn(store), allFiles()]).toEqual([{}, []]);

  expect(await addFiles(store, [log, await paper('Receipt')])).toBeUndefined();
  expect(store.read.session().notAdded.refused).toMatchObject([{ name: 'log.csv', offer }]);
  expect(namesIn(store)).toEqual(['Receipt.pdf']);
});

test('the documents inside a portfolio are named, since they do not print', async () => {
  const label = new Uint8Array(await textPdf('Label'));
  const { actions, evidence } = await added([
    await paper('Cover', 1, async (pdf) => {
      await pdf.attach(label, 'label.pdf');
      pdf.catalog.set(pdf.context.obj('Collection'), pdf.context.obj({ Type: 'Collection' }));
    }),
  ]);
  const { remarks } = await actions.exhibitFacts(evidence[0]);
  expect(remarkTexts(remarks)).toEqual([expect.stringMatching(/portfolio.*label\.pdf.*add each one/)]);
});
