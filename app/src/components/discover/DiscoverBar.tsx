import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../../hooks/useMe';
import { layout, space } from '../../utils/theme';
import { OriginSelector } from '../location/OriginSelector';
import { Bell } from '../notifications/Bell';
import { Avatar, Logo, Row, ScreenBanner, ScrollFrost, Touchable } from '../ui';

interface Props {
  offset: SharedValue<number>;
  onHeight: (height: number) => void;
}

/** Floats over the list, and frosts as the list scrolls under it. */
export function DiscoverBar({ offset, onHeight }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const me = useMe();
  return (
    <View
      style={[styles.floating, { paddingTop: top }]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <ScrollFrost offset={offset} />
      <Row gap="xxs" style={styles.bar}>
        <Logo size={38} />
        <OriginSelector style={styles.origin} />
        <Bell />
        <Touchable
          label={t('discover.account')}
          onPress={() => navigation.navigate('Account')}
          style={styles.avatar}
        >
          <Avatar name={me?.displayName} />
        </Touchable>
      </Row>
      <ScreenBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: { minHeight: layout.topBar, paddingHorizontal: layout.gutter, paddingVertical: 6 },
  origin: { flex: 1, marginLeft: space.xs },
  avatar: { alignItems: 'flex-end', justifyContent: 'center' },
});
