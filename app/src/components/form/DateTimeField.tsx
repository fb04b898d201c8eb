import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice, type DateTimePickerProps } from '../../services/device';
import { formatDate, phoneToday } from '../../utils/format';
import { FieldNote, Icon, makeStyles, Text, Touchable } from '../ui';

interface Props extends Pick<DateTimePickerProps, 'mode' | 'minDate' | 'maxDate'> {
  label: string;
  value: string | null | undefined;
  onChange: (value: string) => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field, and opens the phone's own date or time picker. */
export function DateTimeField({ label, value, onChange, error, style, ...range }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useDevice();
  const [picking, setPicking] = useState(false);
  const isDate = range.mode === 'date';
  const shown = (value && isDate ? formatDate(value) : value) || t('common.choose');
  const suggestion = isDate ? (range.minDate ?? phoneToday(new Date())) : '20:00';

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="captionStrong" tone="secondary">
        {label}
      </Text>
      <Touchable
        label={`${label}: ${shown}`}
        style={[styles.frame, !!error && styles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      >
        <Icon name={isDate ? 'calendar-outline' : 'time-outline'} tone="link" />
        <Text flex variant="lead" tone={value ? 'default' : 'quiet'}>
          {shown}
        </Text>
      </Touchable>
      <FieldNote error={error} />
      {picking && (
        <DateTimePicker
          {...range}
          title={label}
          value={value || suggestion}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  field: { gap: 6 },
  frame: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
}));
