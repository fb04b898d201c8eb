import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, makeStyles, Text, Touchable, useTheme } from '../ui';

interface Props {
  title: string;
  /** How many photos are still on their way. */
  waiting: number;
  onPress: () => void;
}

export function AddPhotoTile({ title, waiting, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const words = waiting > 0 ? t('venues.photo.sending', { count: waiting }) : title;
  return (
    <Touchable label={words} aria-busy={waiting > 0} style={styles.tile} onPress={onPress}>
      {waiting > 0 ? (
        <ActivityIndicator aria-hidden color={colors.link} />
      ) : (
        <Icon name="camera-outline" size={28} tone="link" />
      )}
      <Text variant="bodyStrong" tone="link" align="center">
        {words}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
}));
