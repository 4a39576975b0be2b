import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { colors } from '../../theme/colors';
import { fullDay, toDate, toDay, toMoment, toTime } from '../../utils/dates';
import Button from './Button';
import Copy from './Copy';
import Icon from './Icon';
import IconButton from './IconButton';
import Labelled, { boxStyle } from './Labelled';
import { Grow, Line } from './layout';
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
  // On iOS the picker opens in the page, and this is the date that it shows.
  const [shown, setShown] = useState(() => (autoFocus && Platform.OS === 'ios' ? startDate() : null));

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
    if (Platform.OS === 'ios') setShown(shown ? null : startDate());
    else openDialog();
  }

  function turnTo(_, date) {
    setShown(date);
    onChange(read(date));
  }

  // A picker reports only changes, so Done is how the date that it opened on is chosen.
  function finish() {
    onChange(read(shown));
    setShown(null);
  }

  return (
    <Labelled label={label} error={error} hint={hint}>
      <Line gap="xs">
        <Grow>
          <Touch
            label={label}
            aria-valuetext={value ? show(value) : empty}
            onPress={open}
            style={boxStyle(error, Boolean(shown))}
          >
            <Grow>
              <Copy variant="item" color={value ? 'ink' : 'inkSoft'}>
                {value ? show(value) : empty}
              </Copy>
            </Grow>
            <Icon name={icon} color="inkSoft" />
          </Touch>
        </Grow>
        {optional && Boolean(value) && (
          <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange('')} />
        )}
      </Line>
      {shown && (
        <>
          <DateTimePicker
            mode={mode}
            display={display}
            value={shown}
            onValueChange={turnTo}
            accentColor={colors.selected}
            themeVariant="light"
          />
          <Button look="small" label="Done" onPress={finish} />
        </>
      )}
    </Labelled>
  );
}
