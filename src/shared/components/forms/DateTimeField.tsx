import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { calendarDateOf, clockTimeOf, localMoment } from '@/domain/calendar';
import { followDeviceZone } from '@/domain/wallTime';
import { formatClockTime, formatDate } from '../../utils/formatDate';
import { Sheet } from '../layout/Sheet';
import { useSheet } from '../layout/useSheet';
import { Button } from '../ui/Button';
import type { FieldProps } from './Field';
import { PickerBox } from './PickerBox';

const MODES = {
  date: { read: localMoment, write: calendarDateOf, show: formatDate, icon: 'calendar-outline' },
  time: {
    // Any day without a clock change will do.
    read: (time: string) => localMoment('2020-01-15', time),
    write: clockTimeOf,
    show: formatClockTime,
    icon: 'time-outline',
  },
} as const;

export interface DateTimeFieldProps extends FieldProps<string> {
  mode: keyof typeof MODES;
}

const pickerProps = ({ mode, value, onChange }: DateTimeFieldProps) => ({
  mode,
  value: MODES[mode].read(value),
  onValueChange(_event: unknown, picked: Date) {
    // The picker answers in the zone that the device is in now.
    followDeviceZone();
    onChange(MODES[mode].write(picked));
  },
});

function WheelSheet({ onClosed, ...field }: DateTimeFieldProps & { onClosed: () => void }) {
  const sheet = useSheet(onClosed);
  const done = <Button label="Done" onPress={sheet.close} />;
  return (
    <Sheet control={sheet} title={field.label} icon={MODES[field.mode].icon} footer={done}>
      <DateTimePicker {...pickerProps(field)} display="spinner" themeVariant="dark" />
    </Sheet>
  );
}

/** A calendar date or a clock time, from the phone's own picker. */
export function DateTimeField(props: DateTimeFieldProps) {
  const { label, error, hint, mode, value } = props;
  const [wheelOpen, setWheelOpen] = useState(false);
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(pickerProps(props)) : setWheelOpen(true);
  return (
    <>
      <PickerBox label={label} error={error} hint={hint} shown={MODES[mode].show(value)} onPress={open} />
      {wheelOpen && <WheelSheet {...props} onClosed={() => setWheelOpen(false)} />}
    </>
  );
}
