import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import sharp from 'sharp';

import App from '../../App';
import { photo, textPdf } from '../support/makeFiles.mjs';
import { imagesIn, indexAndTruth, pagesOf } from '../support/pdfReading.mjs';
import { cached } from './cached';

const PATIENT = { timeout: 60_000 };
const sees = (text) => screen.findAllByText(text, {}, PATIENT);
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const picks = (picker, name, bytes) => picker.mockResolvedValueOnce({ assets: [{ ...cached(bytes), name }] });

async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false }, PATIENT);
  // Not awaited: a press that opens a dialog ends only when the dialog is answered.
  await act(async () => void fireEvent.press(control));
}

async function pickDate(label, date) {
  await tap(label);
  const { onValueChange } =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => onValueChange({}, date));
}

test('the main job, with acceptance checks 2, 3, 7, 8 and 9', async () => {
  const start = () => render(<App clock={() => new Date(2027, 2, 8, 12)} />);
  start();
  await sees('Welcome');
  type('Labor rate', '50.00');
  await tap('Continue');
  await tap('New Case');
  type('Disputed amount', '200.00');
  await tap('Not received', 'radio');
  await pickDate('Response due date', new Date(2027, 2, 17));
  await tap('Save');
  await sees('Verdict');

  const shown = () =>
    ['expected-recovery', 'net', 'verdict'].map((id) => screen.getByTestId(id).props.children);
  type('Win probability percent', '60');
  type('Estimated hours', '2');
  expect(shown()).toEqual(['$120.00', '+$20.00', 'Fight']);
  type('Estimated hours', '3');
  expect(shown()).toEqual(['$120.00', '−$30.00', 'Accept']);

  await tap('Fight this dispute');
  expect(
    within(screen.getByTestId('required-items')).getAllByRole('checkbox', {
      name: /^Proof of (shipment|delivery)$/,
    }),
  ).toHaveLength(2);
  await tap('Order receipt', 'checkbox');

  await tap('Evidence', 'tab');
  await tap('Scan');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  picks(launchImageLibraryAsync, 'parcel.jpg', await photo({ width: 800, height: 600, orientation: 6 }));
  await tap('Choose image');
  await sees('parcel.jpg');
  picks(getDocumentAsync, 'label.pdf', await textPdf('Label', 2));
  await tap('Open file');
  await sees('label.pdf');

  await tap('Preview packet');
  await sees('Required items are still open');
  await sees('Proof of delivery');
  await tap('Generate PDF');
  await tap('Generate anyway');
  await screen.findByRole('button', { name: 'Regenerate PDF', disabled: false }, PATIENT);

  screen.unmount();
  start();
  await tap(/^Not received/);
  await tap('Preview packet');
  await tap('Share review draft');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const pdf = Buffer.from(new File(shareAsync.mock.lastCall[0]).bytesSync());
  expect(pagesOf(pdf).join(' ')).toMatch(
    /Response to chargeback.*Timeline.*Checklist.*Label sheet 1.*Label sheet 2/,
  );
  pagesOf(pdf).forEach((text) => expect(text).toContain('Draft for merchant review — not legal advice.'));
  const { index, truth } = indexAndTruth(pdf);
  expect(index).toEqual(truth);
  expect(await sharp(imagesIn(pdf)[0]).metadata()).toMatchObject({ width: 600, height: 800 });
}, 240_000);
