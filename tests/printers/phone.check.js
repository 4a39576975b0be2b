// Run by scripts/checkPrinters.mjs, and not by `npm test`. Each platform prints with its WebView's nearest kin.
import { Platform } from 'react-native';
import { phone } from '../phone/phone';
import { PhoneMerchant } from '../phone/PhoneMerchant';
import { keep, makePacket, trialsWith } from './trials.mjs';

const printer = Platform.select({ ios: 'webkit', android: 'chromium' });

test.each(trialsWith(process.env.TRIAL_FOLDER))(
  `${printer} prints the trial “%s”`,
  async (trial, makeFiles) => {
    const app = await PhoneMerchant.install({ prepare: () => (phone.printer = printer) });
    await makePacket(app, `${printer}-${trial}`, await makeFiles());
    if (trial !== 'few') return;

    const [{ id }] = app.store.read.cases();
    const [first, ...others] = app.store.read.dossier(id).evidence.map((file) => file.id);
    const files = await app.store.actions.makeSlotFiles(id, [
      { key: 'receipt', name: 'Receipt', evidenceIds: [first] },
      { key: 'other', name: 'Response', evidenceIds: others, hasFront: true },
    ]);
    files.forEach(({ key, bytes }) => keep(`${printer}-slot-${key}`, bytes));
  },
);
