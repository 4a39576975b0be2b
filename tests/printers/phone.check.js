// Run by scripts/checkPrinters.mjs, and not by `npm test`. Each platform prints with its WebView's nearest kin.
import { Platform } from 'react-native';
import { phone } from '../phone/phone';
import { addFiles, privateFile, storeWithCase } from '../store/openStore';
import { BUSINESS, CUSTOMER, isLong, keep, trialsWith } from './trials.mjs';

const printer = Platform.select({ ios: 'webkit', android: 'chromium' });

test.each(trialsWith(process.env.TRIAL_FOLDER))(
  `${printer} prints the trial “%s”`,
  async (trial, readFiles) => {
    const store = await storeWithCase({ customerName: CUSTOMER });
    const { actions, read } = store;
    const files = readFiles();
    phone.printer = printer;
    actions.updateSettings({ businessName: BUSINESS });
    await addFiles(store, files);
    const { evidence } = read.dossier('a');
    for (const { name } of files.filter(isLong))
      actions.updateEvidence('a', evidence.find(({ fileName }) => fileName === name).id, {
        chosenPages: [1, 2, 3],
      });

    await actions.generatePacket('a');
    const [{ uploadPath, filePath }] = read.dossier('a').packets;
    keep(`${printer}-${trial}-upload`, privateFile(uploadPath).bytesSync());
    keep(`${printer}-${trial}-review`, privateFile(filePath).bytesSync());
    if (trial !== 'few') return;

    const [first, ...others] = evidence.map(({ id }) => id);
    const slotFiles = await actions.makeSlotFiles('a', [
      { key: 'receipt', name: 'Receipt', evidenceIds: [first] },
      { key: 'other', name: 'Response', evidenceIds: others, hasFront: true },
    ]);
    slotFiles.forEach(({ key, bytes }) => keep(`${printer}-slot-${key}`, bytes));
  },
);
