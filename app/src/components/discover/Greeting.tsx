import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe, useSignedIn } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { PointsPill } from '../points/PointsPill';
import { Button, IconButton, Row, Stack, Text } from '../ui';

function partOfDay(hour: number) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  const firstName = useMe()?.displayName.split(' ')[0];
  const hour = useNow().getHours();
  return (
    <Row wrap>
      <Stack gap="none" style={styles.words}>
        <Text variant="captionStrong" tone="secondary">
          {t(`discover.greeting.${partOfDay(hour)}`)}
        </Text>
        <Text heading variant="displayLight" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {firstName || t('discover.greeting.stranger')}
        </Text>
      </Stack>
      {signedIn ? (
        <Row gap="xxs" style={styles.mine}>
          <PointsPill />
          <IconButton
            icon="heart-outline"
            label={t('discover.favourites.title')}
            onPress={() => navigation.navigate('Favourites')}
          />
        </Row>
      ) : (
        <Button
          size="sm"
          title={t('common.signIn')}
          onPress={() => navigation.navigate('SignInEmail')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96, minWidth: 0 },
  // An icon button's face is 2 points inside its target.
  mine: { marginRight: -2 },
});
