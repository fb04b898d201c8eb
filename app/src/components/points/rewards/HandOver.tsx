import type { Answer, Endpoints } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useManagedVenue } from '../../../hooks/useManagedVenue';
import { space } from '../../../utils/theme';
import { Button, IconTile, Screen, Stack, Text, Ticket } from '../../ui';
import { useAnnouncement } from '../../ui/useAnnouncement';

export type Confirmed = Answer<Endpoints['confirmRedemption']>;

export function HandOver({
  confirmed: { title, guestName, code },
  onNext,
}: {
  confirmed: Confirmed;
  onNext: () => void;
}) {
  const { t } = useTranslation();
  const { name } = useManagedVenue();
  useAnnouncement(`${t('points.confirm.handOver')}: ${title}`);
  return (
    <Screen
      scroll
      title={t('points.confirm.title')}
      subtitle={name}
      footer={<Button size="lg" title={t('points.confirm.another')} onPress={onNext} />}
    >
      <Ticket
        stub={
          <Text variant="subheading" align="center">
            {t('points.confirm.to', { name: guestName || t('points.confirm.holder') })}
          </Text>
        }
        footer={{
          title: t('points.confirm.confirmed', { code }),
          icon: 'checkmark-circle',
          tone: 'success',
        }}
      >
        <Stack role="status" align="center" style={styles.roomy}>
          <IconTile round icon="checkmark" tone="success" size={80} />
          <Text variant="overline" tone="success">
            {t('points.confirm.handOver')}
          </Text>
          <Text heading variant="largeTitle" align="center">
            {title}
          </Text>
        </Stack>
      </Ticket>
    </Screen>
  );
}

const styles = StyleSheet.create({ roomy: { paddingVertical: space.sm } });
