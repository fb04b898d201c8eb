import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layout, space } from '../../utils/theme';
import { bleeding } from './ChipRow';
import { Gradient } from './Gradient';
import { haptics } from './haptics';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { makeStyles } from './ThemeProvider';
import { Touchable } from './Touchable';

const CARD_WIDTH = 60;

interface DateStripDay {
  value: string;
  weekday: string;
  day: string;
  month?: string;
  /** The whole date, for a screen reader. */
  label: string;
  disabled?: boolean;
}

interface Props {
  label: string;
  days: readonly DateStripDay[];
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** A last card, which opens a calendar for later days. */
  more?: { title: string; onPress: () => void };
}

export function DateStrip({ label, days, value, onChange, more }: Props) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const window = useWindowDimensions();
  const width = CARD_WIDTH * Math.max(1, window.fontScale);
  const index = days.findIndex((day) => day.value === value);
  const centred = layout.gutter + index * (width + space.xs) - (window.width - width) / 2;

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, centred), animated });
  }, [centred, animated]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={bleeding.scroller}
      contentContainerStyle={bleeding.content}
    >
      <Row role="radiogroup" aria-label={label} align="stretch">
        {days.map((day) => {
          const selected = day.value === value;
          const aside = selected ? 'onFill' : 'secondary';
          return (
            <Touchable
              key={day.value}
              role="radio"
              label={day.label}
              aria-checked={selected}
              disabled={day.disabled}
              onPress={() => {
                haptics.select();
                onChange(day.value);
              }}
              style={[
                styles.card,
                { minWidth: width },
                selected && styles.selected,
                day.disabled && styles.disabled,
              ]}
            >
              {selected && <Gradient name="primary" style={StyleSheet.absoluteFill} />}
              <Text variant="micro" tone={aside}>
                {day.weekday}
              </Text>
              <Text variant="heading" tone={selected ? 'onFill' : 'default'}>
                {day.day}
              </Text>
              {!!day.month && (
                <Text variant="micro" tone={aside}>
                  {day.month}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
      {more && (
        <Touchable
          label={more.title}
          onPress={() => more.onPress()}
          style={[styles.card, styles.more]}
        >
          <Icon name="calendar-outline" tone="link" />
          <Text variant="micro" tone="link">
            {more.title}
          </Text>
        </Touchable>
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, gradients, radius }) => ({
  card: {
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selected: { borderColor: gradients.primary[0], backgroundColor: gradients.primary[0] },
  disabled: { opacity: 0.45 },
  more: { minWidth: CARD_WIDTH, gap: space.xxs, paddingHorizontal: space.sm },
}));
