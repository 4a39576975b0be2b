import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { colors } from '../../theme/colors';
import { space } from '../../theme/spacing';
import { fullDay, toDate, toDay, toMoment, toTime } from '../../utils/dates';
import Button from './Button';
import Copy from './Copy';
import Icon from './Icon';
import IconButton from './IconButton';
import Labelled, { boxStyle } from './Labelled';
import { Grow, Line } from './layout';
import Sheet from './Sheet';
import Touch from './Touch';

const MODES = {
  date: {
    icon: 'event',
    empty: 'Choose a date',
    display: 'inline',
    show: fullDay,
    read: toDay,
    parse: toDate,
  },
  time: {
    icon: 'schedule',
    empty: 'Choose a time',
    display: 'spinner',
    show: String,
    read: toTime,
    parse: (time) => toDate(toMoment('2000-01-01', time)),
  },
};

// The calendar needs about 320 points, so it takes the sheet's padding too.
const WHOLE_WIDTH = { alignSelf: 'center', marginHorizontal: -space.xl };
// In a narrower box the icon would push the date on to a second line.
const ROOM_FOR_ICON = 160;

/** Holds a day ("2027-03-10") or a time ("14:30"), and "" for none. */
export default function DateField({
  label,
  value,
  onChange,
  error,
  hint,
  mode = 'date',
  optional = false,
  autoFocus = false,
}) {
  const { icon, empty, display, show, read, parse } = MODES[mode];
  const startDate = () => (value ? parse(value) : new Date());
  // On iOS the picker opens in a sheet, and this is the date that it shows.
  const [shown, setShown] = useState(() => (autoFocus && Platform.OS === 'ios' ? startDate() : null));

  const [hasIcon, setHasIcon] = useState(true);

  const openDialog = () =>
    DateTimePickerAndroid.open({
      mode,
      value: startDate(),
      onValueChange: (_, date) => onChange(read(date)),
    });
  const onAppear = useEffectEvent(() => autoFocus && Platform.OS === 'android' && openDialog());
  useEffect(() => void onAppear(), []);

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setShown(startDate());
    else openDialog();
  }

  const close = () => setShown(null);

  function finish() {
    onChange(read(shown));
    close();
  }

  return (
    <Labelled label={label} error={error} hint={hint}>
      <Line gap="xs">
        <Grow>
          <Touch
            label={label}
            aria-valuetext={value ? show(value) : empty}
            onPress={open}
            onLayout={({ nativeEvent }) => setHasIcon(nativeEvent.layout.width >= ROOM_FOR_ICON)}
            style={boxStyle(error, Boolean(shown))}
          >
            <Grow>
              <Copy variant="item" color={value ? 'ink' : 'inkSoft'}>
                {value ? show(value) : empty}
              </Copy>
            </Grow>
            {hasIcon && <Icon name={icon} color="inkSoft" />}
          </Touch>
        </Grow>
        {optional && Boolean(value) && (
          <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange('')} />
        )}
      </Line>
      {shown && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            mode={mode}
            display={display}
            value={shown}
            onValueChange={(_, date) => setShown(date)}
            accentColor={colors.selected}
            themeVariant="light"
            style={WHOLE_WIDTH}
          />
          <Button look="main" label="Done" onPress={finish} />
          <Button label="Cancel" onPress={close} />
        </Sheet>
      )}
    </Labelled>
  );
}
