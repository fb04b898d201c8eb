import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space } from '../../utils/theme';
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
  /** `topRight` and `footer` lie outside the pressable area, so they may hold buttons. */
  topRight?: ReactNode;
  footer?: ReactNode;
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
  topRight,
  footer,
  testID,
  children,
}: Props) {
  return (
    <Card padding="none" gap="none" testID={testID}>
      <Touchable label={label} onPress={() => onPress()}>
        <View>
          <Photo uri={uri} icon={icon} style={[styles.photo, { aspectRatio }]} />
          <View
            style={[StyleSheet.absoluteFill, styles.overlay, !!topRight && styles.besideCorner]}
          >
            <Row wrap>{topLeft}</Row>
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
  overlay: { padding: space.sm },
  besideCorner: { right: layout.target },
  body: { paddingHorizontal: space.md, paddingVertical: 14 },
  corner: { position: 'absolute', top: 10, right: 10 },
  footer: {
    marginTop: -6,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    overflow: 'hidden',
  },
});
