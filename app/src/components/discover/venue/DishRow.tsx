import type { MenuItem } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../utils/format';
import { photoUri } from '../../../utils/photoUri';
import { radius, space } from '../../../utils/theme';
import { Badge, Card, Photo, Row, Stack, Text } from '../../ui';

export function DishRow({
  dish: { name, description, priceCents, photo, soldOut },
}: {
  dish: MenuItem;
}) {
  const { t } = useTranslation();
  return (
    <Card padding="sm" testID="dish">
      <Row accessible gap="sm">
        <Stack flex gap="xxs" style={styles.words}>
          <Text variant="bodyStrong" tone={soldOut ? 'quiet' : 'default'}>
            {name}
          </Text>
          {!!description && (
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          )}
          <Row wrap>
            <Text
              variant="bodyStrong"
              tone={soldOut ? 'quiet' : 'link'}
              style={soldOut && styles.struck}
            >
              {formatMoney(priceCents)}
            </Text>
            {soldOut && <Badge size="sm" tone="danger" title={t('discover.venue.soldOut')} />}
          </Row>
        </Stack>
        {!!photo && (
          <Photo uri={photoUri(photo, 'thumb')} style={[styles.photo, soldOut && styles.faded]} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { paddingLeft: space.xxs },
  photo: { width: 84, height: 84, borderRadius: radius.sm },
  struck: { textDecorationLine: 'line-through' },
  faded: { opacity: 0.4 },
});
