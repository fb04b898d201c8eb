import { isAfterMidnight, shiftDate, type Slot } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDate } from '../../utils/format';
import { layout, space } from '../../utils/theme';
import { Chip, Icon, Row, Stack, Text } from '../ui';

const MIN_CELL_WIDTH = 80;

interface Props {
  date: string;
  slots: Slot[];
  value: string | undefined;
  onChange: (slot: string) => void;
}

export function SlotChips({ date, slots, value, onChange }: Props) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor((width - 2 * layout.gutter) / (MIN_CELL_WIDTH * fontScale));
  const cell = [styles.cell, { minWidth: `${100 / Math.max(1, fitting)}%` as const }];
  const evening = slots.filter(({ slot }) => !isAfterMidnight(slot));
  const smallHours = slots.filter(({ slot }) => isAfterMidnight(slot));

  const grid = (part: Slot[]) => (
    <View style={styles.grid}>
      {part.map(({ slot, available }) => (
        <View key={slot} style={cell}>
          <Chip
            title={slot}
            label={available ? slot : t('reservations.form.fullSlot', { slot })}
            selected={slot === value}
            disabled={!available}
            onPress={() => onChange(slot)}
          />
        </View>
      ))}
    </View>
  );

  return (
    <Stack gap="xs" role="radiogroup" aria-label={t('reservations.form.time')}>
      {evening.length > 0 && grid(evening)}
      {smallHours.length > 0 && (
        <>
          <Row>
            <Icon name="moon" size={14} tone="secondary" />
            <Text variant="captionStrong" tone="secondary" flex>
              {t('reservations.form.smallHours', { day: formatDate(shiftDate(date, 1), 'long') })}
            </Text>
          </Row>
          {grid(smallHours)}
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xxs, rowGap: 2 },
  cell: { paddingHorizontal: space.xxs },
});
