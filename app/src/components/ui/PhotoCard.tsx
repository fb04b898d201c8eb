import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../../utils/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Photo } from './Photo';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  uri: string | null | undefined;
  label: string;
  onPress: () => void;
  icon?: IconName;
  aspectRatio?: number;
  topLeft?: ReactNode;
  bottomLeft?: ReactNode;
  /** `topRight` and `footer` lie outside the pressable area, so they may hold buttons. */
  topRight?: ReactNode;
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function PhotoCard({
  uri,
  label,
  onPress,
  icon,
  aspectRatio = 2,
  topLeft,
  bottomLeft,
  topRight,
  footer,
  style,
  testID,
  children,
}: Props) {
  return (
    <Card padding="none" gap="none" style={style} testID={testID}>
      <Touchable label={label} onPress={() => onPress()}>
        <View>
          <Photo uri={uri} icon={icon} style={[styles.photo, { aspectRatio }]} />
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <Row wrap>{topLeft}</Row>
            <Row wrap>{bottomLeft}</Row>
          </View>
        </View>
        <Stack gap="xxs" style={styles.body}>
          {children}
        </Stack>
      </Touchable>
      {!!topRight && <View style={styles.corner}>{topRight}</View>}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { borderTopLeftRadius: radius.lg - 1, borderTopRightRadius: radius.lg - 1 },
  overlay: { padding: space.sm, justifyContent: 'space-between' },
  body: { paddingHorizontal: space.md, paddingVertical: 14 },
  corner: { position: 'absolute', top: 10, right: 10 },
  footer: {
    marginTop: -6,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    overflow: 'hidden',
  },
});
