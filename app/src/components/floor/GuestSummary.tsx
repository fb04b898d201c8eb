import type { Booking } from '@partiu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, makeStyles, Row, Stack, Text } from '../ui';
import { guestName } from './guestName';

interface Props {
  booking: Booking;
  badge?: ReactNode;
  children?: ReactNode;
}

/** What a host reads at a glance: how many, who, and how they have behaved here before. */
export function GuestSummary({ booking, badge, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { partySize, source, pastVisits, pastNoShows } = booking;
  return (
    <Row gap="sm" align="flex-start">
      <View
        accessible
        role="img"
        aria-label={t('reservations.people', { count: partySize })}
        style={styles.party}
      >
        <Icon name="people" size={14} tone="brand" />
        <Text variant="subheading" tone="brand">
          {partySize}
        </Text>
      </View>
      <Stack flex gap="xxs">
        <Text variant="subheading" numberOfLines={2}>
          {guestName(booking)}
        </Text>
        <Row wrap style={styles.record}>
          {badge}
          <Text variant="caption" tone="secondary">
            {source === 'phone' || source === 'walk_in'
              ? t(`floor.guest.${source}`)
              : t('floor.guest.visits', { count: pastVisits })}
            {pastNoShows > 0 && (
              <Text
                variant="captionStrong"
                tone="danger"
              >{` · ${t('floor.guest.noShows', { count: pastNoShows })}`}</Text>
            )}
          </Text>
        </Row>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ radius, space, tones }) => ({
  record: { rowGap: space.xxs },
  party: {
    minWidth: 46,
    minHeight: 46,
    paddingHorizontal: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: tones.brand.background,
  },
}));
