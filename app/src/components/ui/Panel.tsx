import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../utils/theme';
import { Divider } from './Divider';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './ThemeProvider';

interface Props {
  title?: string;
  hint?: string;
  /** For fields and free content, in place of rows with lines between them. */
  padded?: boolean;
  children: ReactNode;
}

export function Panel({ title, hint, padded, children }: Props) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      {!!title && (
        <Text heading variant="overline" tone="secondary" style={styles.aside}>
          {title}
        </Text>
      )}
      <View style={[styles.frame, padded && styles.padded]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && !padded && <Divider inset={space.md} />}
              {row}
            </Fragment>
          ))}
      </View>
      {!!hint && (
        <Text variant="caption" tone="quiet" style={styles.aside}>
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.md },
  aside: { paddingHorizontal: space.xxs },
}));
