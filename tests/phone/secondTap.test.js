import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Field, Slider } from '../../components/ui';

let now = 0;
let pressed;
const touch = (after, [pageX, pageY] = [100, 700]) => ({
  nativeEvent: { pageX, pageY, timestamp: (now += after) },
});
const tap = (name, event) => fireEvent.press(screen.getByRole('button', { name }), event);

const Controls = ({ first = 'Save' }) => (
  <>
    <Button label={first} onPress={() => pressed.push(first)} />
    <Button label="Accept" onPress={() => pressed.push('Accept')} />
    <Field label="Note" value="" onChange={() => {}} />
    <Slider label="Odds" value={10} mark={50} onChange={(value) => pressed.push(value)} />
  </>
);

beforeEach(() => {
  pressed = [];
  render(<Controls />);
  tap('Save', touch(5000));
});

test.each([
  ['in the same place within 400 ms', () => touch(400, [110, 690]), false],
  ['after 400 ms', () => touch(401), true],
  ['at once but elsewhere', () => touch(80, [100, 650]), true],
  ['by a screen reader', () => ({ nativeEvent: { timestamp: now } }), true],
  [
    'by a browser’s keyboard',
    () => ({ nativeEvent: { pageX: 100, pageY: 700, detail: 0, timeStamp: now } }),
    true,
  ],
])('another control is pressed %s', (_, event, isPressed) => {
  tap('Accept', event());
  expect(pressed).toEqual(isPressed ? ['Save', 'Accept'] : ['Save']);
});

test('the same control takes fast taps, but not once it has another name', () => {
  tap('Save', touch(100));
  screen.rerender(<Controls first="Purchase" />);
  tap('Purchase', touch(100));
  tap('Purchase', touch(350));
  expect(pressed).toEqual(['Save', 'Save', 'Purchase']);
});

test('taps with typing between them are not a double tap', () => {
  fireEvent.changeText(screen.getByLabelText('Note'), 'a');
  tap('Accept', touch(100));
  expect(pressed).toEqual(['Save', 'Accept']);
});

test('a stray tap does not move the slider, which a screen reader can adjust', () => {
  const slider = screen.getByLabelText('Odds');
  const slide = (event, value) => {
    slider.props.onStartShouldSetResponderCapture(event);
    screen.UNSAFE_getByProps({ tapToSeek: true }).props.onValueChange(value);
  };
  slide(touch(100), 90);
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  slide(touch(1000), 60);
  expect(pressed).toEqual(['Save', 15, 60]);
  expect([slider.props.accessibilityRole, slider.props.role]).toEqual(['adjustable', undefined]);
});
