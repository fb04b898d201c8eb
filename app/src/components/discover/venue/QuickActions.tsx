import type { Venue } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../../hooks/useOnline';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { openTab } from '../../../navigation/actions';
import { haptics, IconTile, Row, Stack, Text, Touchable, type IconName } from '../../ui';

interface ActionProps {
  icon: IconName;
  title: string;
  onPress: () => void;
  disabled?: boolean;
}

function Action({ icon, title, onPress, disabled }: ActionProps) {
  return (
    <Touchable
      label={title}
      disabled={disabled}
      style={[styles.action, disabled && styles.disabled]}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
    >
      <IconTile icon={icon} size={48} tone={disabled ? 'neutral' : 'brand'} />
      <Text variant="captionStrong" align="center">
        {title}
      </Text>
    </Touchable>
  );
}

function whyNoRating(venue: Venue | undefined, online: boolean) {
  if (!online) return 'discover.venue.offline';
  if (venue?.role && !venue.myReview) return 'discover.venue.rateOwn';
  return venue?.hasCheckedIn ? undefined : 'discover.venue.rateAfterCheckIn';
}

interface Props {
  venueId: string;
  /** Missing while only the card's data is at hand. */
  venue?: Venue;
  onRoute: () => void;
  onMenu: () => void;
}

export function QuickActions({ venueId, venue, onRoute, onMenu }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const online = useOnline();
  const obstacle = whyNoRating(venue, online);
  return (
    <Stack gap="xs">
      <Row wrap gap="xxs" align="flex-start">
        <Action icon="navigate" title={t('discover.route.action')} onPress={onRoute} />
        <Action icon="book" title={t('discover.venue.menu')} onPress={onMenu} />
        <Action
          icon="qr-code"
          title={t('discover.venue.checkIn')}
          disabled={!online}
          onPress={() => requireSignIn(() => openTab('CheckIn'))}
        />
        <Action
          icon="star"
          title={t(venue?.myReview ? 'discover.venue.editReview' : 'discover.venue.rate')}
          disabled={!!obstacle}
          onPress={() => navigation.navigate('ReviewForm', { venueId })}
        />
      </Row>
      {obstacle && (
        <Text variant="caption" tone="quiet" align="center">
          {t(obstacle)}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '23%', alignItems: 'center', gap: 6 },
  disabled: { opacity: 0.5 },
});
