import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { colors } from '@/constants/colors';
import { formatGigDate } from '@/lib/format';

export interface GigDateFieldProps {
  /** `YYYY-MM-DD`, or empty for no date. A day and not an instant, so no time zone moves it. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function GigDateField({ value, onChange, error }: GigDateFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shownDay = dayjs(value || undefined).toDate();
  const text = value ? formatGigDate(value) : 'No date yet';
  const choose = (day: Date): void => onChange(dayjs(day).format('YYYY-MM-DD'));
  const picker = {
    value: shownDay,
    onValueChange: (_event: unknown, day: Date): void => choose(day),
  };

  function open(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, mode: 'date' });
    else setIsSheetOpen(true);
  }

  function finish(): void {
    choose(shownDay);
    setIsSheetOpen(false);
  }

  return (
    <FieldFrame
      label="Gig date"
      icon={Calendar}
      error={error}
      trailing={
        !!value && (
          <IconButton
            kind="bare"
            tone="second"
            icon={X}
            label="Clear date"
            onPress={() => onChange('')}
          />
        )
      }
    >
      <Tappable aria-label="Gig date" aria-valuetext={text} onPress={open} style={styles.date}>
        <AppText tone={value ? 'text' : 'muted'}>{text}</AppText>
      </Tappable>
      {isSheetOpen && (
        <Sheet
          title="Gig date"
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label="Done" onPress={finish} />}
        >
          <DateTimePicker
            {...picker}
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={colors.crimson}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  calendar: { alignSelf: 'center' },
});
