import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { makeStyles } from './ThemeProvider';

/** The red mark on an icon's corner: a count, or a dot without one. Its owner's label says it aloud. */
export function CountBubble({
  count,
  style,
}: {
  count?: number | string;
  style: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.dot, count !== undefined && styles.bubble, style]}>
      {count !== undefined && (
        <Text variant="micro" tone="onFill" allowFontScaling={false}>
          {Number(count) > 99 ? '99+' : count}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  dot: {
    position: 'absolute',
    minWidth: 14,
    minHeight: 14,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.unread,
  },
  bubble: {
    minWidth: 21,
    minHeight: 21,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
