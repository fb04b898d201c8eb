import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { isLargeText } from './isLargeText';
import { Text, type TextTone } from './Text';
import { makeStyles } from './ThemeProvider';

interface Figure {
  value: string;
  caption: string;
  icon?: IconName;
  iconColor?: string;
  tone?: TextTone;
}

interface Props {
  figures: readonly Figure[];
  /** Large white figures without a frame, for a gradient card. */
  onFill?: boolean;
}

export function FigureRow({ figures, onFill }: Props) {
  const styles = useStyles();
  const stacked = isLargeText();
  const row = (
    <View style={stacked ? styles.column : styles.row}>
      {figures.map(({ value, caption, icon, iconColor, tone }, index) => (
        <View
          accessible
          key={caption}
          style={[
            styles.figure,
            !stacked && styles.share,
            !stacked && index > 0 && styles.ruled,
            onFill && styles.onFill,
          ]}
        >
          {icon && (
            <Icon name={icon} tone={onFill ? 'onFill' : (tone ?? 'link')} color={iconColor} />
          )}
          <Text
            variant={icon ? 'subheading' : 'largeTitle'}
            tone={onFill ? 'onFill' : tone}
            align="center"
          >
            {value}
          </Text>
          <Text variant="caption" tone={onFill ? 'onFill' : 'secondary'} align="center">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
  return onFill ? (
    row
  ) : (
    <Card padding="none">
      <View style={styles.framed}>{row}</View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  framed: { paddingVertical: 14 },
  row: { flexDirection: 'row' },
  column: { gap: space.md },
  figure: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 7,
    borderColor: colors.outline,
  },
  share: { flex: 1 },
  ruled: { borderLeftWidth: 1 },
  onFill: { borderColor: colors.onFillSoft },
}));
