import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '.';
import { useTheme } from '../../components/ui';
import { currentLanguage } from '../../i18n';
import { PickerSheet } from './PickerSheet';

// The pickers speak in `Date`s. The phone's zone goes in and comes out again, so it never shows.
const toDate = (value: string) =>
  parseISO(value.includes(':') ? `2024-01-15T${value}` : `${value}T12:00`);
const fromDate = (date: Date, mode: DateTimePickerProps['mode']) =>
  format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');

const rangeOf = ({ minDate, maxDate }: DateTimePickerProps) => ({
  minimumDate: minDate ? parseISO(`${minDate}T00:00`) : undefined,
  maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
});

function AndroidDialog(props: DateTimePickerProps) {
  const { mode, value, onPick, onClose } = props;
  // Opened once: the declarative picker would jump back to `value` whenever its screen redraws.
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...rangeOf(props),
      mode,
      value: toDate(value),
      is24Hour: true,
      onDismiss: onClose,
      onValueChange(_, date) {
        onClose();
        onPick(fromDate(date, mode));
      },
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosSheet(props: DateTimePickerProps) {
  const { dark, colors } = useTheme();
  return (
    <PickerSheet {...props}>
      {(draft, setDraft) => (
        <NativePicker
          {...rangeOf(props)}
          mode={props.mode}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          // British English has the 24-hour clock that the rest of the app shows.
          locale={currentLanguage() === 'en' ? 'en-GB' : 'pt-BR'}
          themeVariant={dark ? 'dark' : 'light'}
          accentColor={colors.link}
          value={toDate(draft)}
          onValueChange={(_, date) => setDraft(fromDate(date, props.mode))}
          style={{ alignSelf: 'center' }}
        />
      )}
    </PickerSheet>
  );
}

export const PhoneDateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;
