import type { Notification } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatAge } from '../../utils/format';
import type { Tone } from '../../utils/theme';
import {
  Badge,
  Card,
  IconTile,
  isLargeText,
  makeStyles,
  Row,
  Stack,
  Text,
  type IconName,
} from '../ui';

type Look = { icon: IconName; tone: Tone };

const kindLooks: Record<Notification['kind'], Look> = {
  reservation: { icon: 'restaurant', tone: 'brand' },
  event: { icon: 'musical-notes', tone: 'brand' },
  reward: { icon: 'gift', tone: 'points' },
};

const anyNews: Look = { icon: 'notifications', tone: 'brand' };
const calledOff: Look = { icon: 'close-circle', tone: 'danger' };
const topicLooks: Record<string, Look> = {
  approved: { icon: 'checkmark-circle', tone: 'success' },
  place_opened: { icon: 'flash', tone: 'success' },
  declined: calledOff,
  called_off: calledOff,
  cancelled: calledOff,
  reminder: { icon: 'alarm', tone: 'brand' },
  unanswered: { icon: 'hourglass', tone: 'warning' },
};

interface Props {
  notification: Notification;
  isNew: boolean;
  now: Date;
}

export function NotificationRow({
  notification: { kind, topic, title, body, link, createdAt },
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
      style={!isNew && styles.read}
    >
      <Row gap="sm" align="flex-start">
        {!isLargeText() && <IconTile {...(topicLooks[topic] ?? kindLooks[kind] ?? anyNews)} />}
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

const useStyles = makeStyles(({ colors }) => ({
  read: { backgroundColor: colors.background, borderColor: colors.border, boxShadow: 'none' },
}));
