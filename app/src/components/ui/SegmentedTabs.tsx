import { View } from 'react-native';
import { haptics } from './haptics';
import { Text } from './Text';
import { makeStyles } from './ThemeProvider';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  label?: string;
}

export function SegmentedTabs<Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.title}
            aria-selected={selected}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text
                variant="captionStrong"
                tone={selected ? 'default' : 'secondary'}
                align="center"
              >
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  target: { flexGrow: 1, maxWidth: '100%', padding: 2, borderRadius: radius.md },
  segment: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.thumb, boxShadow: shadows.card },
}));
