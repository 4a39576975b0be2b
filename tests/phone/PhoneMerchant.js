import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import App, { createAppStore } from '../../App';
import { toDate } from '../../utils/dates';
import { TODAY } from '../support/cases';
import { Merchant, nameLike } from '../support/Merchant.mjs';
import { allFiles, phone, resetPhone } from './phone';

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const controls = (name, role) => screen.queryAllByRole(role, { name: nameLike(name), disabled: false });

export class PhoneMerchant extends Merchant {
  patience = Number(process.env.PATIENCE ?? 60_000);
  now = toDate(`${TODAY}T12:00`);

  /** A fresh phone. `prepare` may set the scene before the first launch. */
  static async install({ prepare, createBilling } = {}) {
    // The app's own timers and promises run between presses, as they do on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await resetPhone();
    await prepare?.();
    const merchant = Object.assign(new PhoneMerchant(), { createBilling });
    await merchant.launch();
    return merchant;
  }

  async launch(store = createAppStore({ clock: () => this.now, createBilling: this.createBilling })) {
    this.store = store;
    render(<App store={store} />);
    await this.pause();
  }

  /** With `keepsProcess`, only the screens are made again, as when Android rebuilds the activity. */
  async restart({ keepsProcess } = {}) {
    await this.pause();
    screen.unmount();
    await this.launch(keepsProcess ? this.store : undefined);
  }

  /** These presses have no place, like a screen reader's, so none is taken for half of a double tap. */
  async press(name, role, times = 1) {
    await this.until(() => this.offers(name, role), `the ${role} ${name}`);
    const control = controls(name, role).at(-1);
    // Not awaited: a press that opens a dialog ends only when the dialog is answered.
    await act(async () => Array.from({ length: times }, () => void fireEvent.press(control)));
    await this.pause();
  }

  async pressIn(group, name) {
    await this.until(() => screen.queryByLabelText(group), `the group ${group}`);
    const radio = within(screen.getByLabelText(group)).getByRole('radio', { name });
    await act(async () => void fireEvent.press(radio));
    await this.pause();
  }

  doubleTap = (name) => this.press(name, 'button', 2);

  async fill(name, text) {
    await this.until(() => screen.queryByLabelText(name), `the field ${name}`);
    await act(async () => fireEvent.changeText(screen.getByLabelText(name), text));
  }

  async setDate(name, day, { isOpen } = {}) {
    if (!isOpen) await this.press(name, 'button');
    const { onValueChange } =
      Platform.OS === 'ios'
        ? screen.UNSAFE_getByType('DateTimePicker').props
        : DateTimePickerAndroid.open.mock.lastCall[0];
    act(() => onValueChange({}, toDate(day)));
    DateTimePickerAndroid.open.mockClear();
    if (Platform.OS === 'ios') await this.press('Done', 'button');
  }

  shows = (text) => screen.queryAllByText(text, { exact: false }).length > 0;
  offers = (name, role = 'button') => controls(name, role).length > 0;
  values = (testId) => screen.queryAllByTestId(testId).map(textOf);
  screenText = () => screen.queryAllByText(/\w/).map(textOf).join(' | ');
  pause = () => act(() => new Promise((resolve) => setTimeout(resolve, 5)));
  setOnline = (isOnline) => (phone.isOnline = isOnline);
  stored = async () => ({ keys: await AsyncStorage.getAllKeys(), files: allFiles().map(({ uri }) => uri) });

  async chooseFiles(files, openPicker) {
    phone.picked = files;
    await openPicker();
  }

  async receive(share) {
    const count = phone.handedOut.length;
    await share();
    await this.until(() => phone.handedOut.length > count);
    return phone.handedOut.at(-1);
  }

  /** Opens the running app with a link, as the share sheet and "Open in" do. */
  openWith = (url) => act(async () => phone.urlListeners.forEach((listener) => listener({ url })));
}
