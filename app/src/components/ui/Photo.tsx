import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { makeStyles, useTheme } from './ThemeProvider';

interface Props {
  uri: string | null | undefined;
  /** Leave it out where the text beside the photo already says what it shows. */
  label?: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** The placeholder lies under the image, so it also stands in while loading and after a failure. */
export function Photo({ uri, label, icon = 'restaurant', style }: Props) {
  const { colors, motion } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible={!!label}
      aria-hidden={!label}
      role="img"
      aria-label={label}
      style={[styles.frame, style]}
    >
      <Gradient name="placeholder" style={StyleSheet.absoluteFill} />
      <View style={[styles.halo, styles.outerHalo]} />
      <View style={styles.halo} />
      <Icon name={icon} size={28} color={colors.brand} />
      {!!uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit="cover"
          transition={motion.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  halo: {
    position: 'absolute',
    width: 84,
    height: 84,
    borderRadius: radius.full,
    backgroundColor: colors.card,
    opacity: 0.32,
  },
  outerHalo: { width: 140, height: 140 },
}));
