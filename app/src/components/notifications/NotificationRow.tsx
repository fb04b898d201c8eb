import type { Notification } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatAge } from '../../utils/format';
import { Badge, Card, IconTile, makeStyles, Row, Stack, Text } from '../ui';

const looks = {
  reservation: { icon: 'restaurant', tone: 'brand' },
  event: { icon: 'musical-notes', tone: 'brand' },
  reward: { icon: 'gift', tone: 'points' },
} as const;

interface Props {
  notification: Notification;
  isNew: boolean;
  now: Date;
}

export function NotificationRow({
  notification: { kind, title, body, link, createdAt },
  isNew,
  now,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const age = formatAge(createdAt, now);
  return (
    <Card
      label={[isNew && t('account.notifications.new'), title, body, age].filter(Boolean).join(', ')}
      onPress={() => openLink(link)}
      style={isNew && styles.fresh}
    >
      <Row gap="sm" align="flex-start">
        <IconTile icon={looks[kind].icon} tone={isNew ? looks[kind].tone : 'neutral'} />
        <Stack flex gap="xxs">
          <Text variant="bodyStrong">{title}</Text>
          <Text tone="secondary">{body}</Text>
          <Row justify="space-between">
            <Text variant="caption" tone="quiet">
              {age}
            </Text>
            {isNew && <Badge size="sm" tone="brand" title={t('account.notifications.new')} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({ fresh: { borderColor: colors.brand } }));
