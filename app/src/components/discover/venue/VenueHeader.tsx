import { addressLine, type Venue, type VenueSummary } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { useGetUsualCrowdQuery } from '../../../services/api/discover';
import { layout, space } from '../../../utils/theme';
import { VenueEvents } from '../../events/VenueEvents';
import { RouteSheet } from '../../location/RouteSheet';
import { ReportSheet } from '../../moderation/ReportSheet';
import { QueryView, type Query } from '../../query';
import { IconButton, Row, SkeletonList, Stack, Text } from '../../ui';
import { kindAndDistrict } from '../venueText';
import { QuickActions } from './QuickActions';
import { UsualCrowd } from './UsualCrowd';
import { VenueFacts } from './VenueFacts';
import { VenueFigures } from './VenueFigures';

interface Props {
  card: VenueSummary;
  query: Query<Venue>;
  onMenu: () => void;
}

/** All that lies between the photos and the tabs. */
export function VenueHeader({ card, query, onMenu }: Props) {
  const venue = query.currentData;
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const [reporting, setReporting] = useState(false);
  const [routing, setRouting] = useState(false);
  const usual = useGetUsualCrowdQuery({ id: card.id }).currentData;
  const onRoute = () => setRouting(true);
  return (
    <>
      <Stack gap="none">
        <Row style={styles.overline}>
          <Text flex variant="overline" tone="link">
            {kindAndDistrict(card)}
          </Text>
          {!venue?.role && (
            <IconButton
              variant="plain"
              tone="quiet"
              icon="flag-outline"
              label={t('discover.venue.report')}
              onPress={() => requireSignIn(() => setReporting(true))}
            />
          )}
        </Row>
        <Text heading variant="title" style={styles.name}>
          {card.name}
        </Text>
      </Stack>
      <VenueFigures venue={card} />
      <QuickActions venueId={card.id} venue={venue} onRoute={onRoute} onMenu={onMenu} />
      {!!venue?.description && <Text tone="secondary">{venue.description}</Text>}
      <QueryView query={query} skeleton={<SkeletonList shape="row" count={2} />}>
        {(loaded) => <VenueFacts venue={loaded} onRoute={onRoute} />}
      </QueryView>
      <VenueEvents venueId={card.id} />
      {venue && usual && <UsualCrowd hours={usual.items} localNow={venue.localNow} />}
      <ReportSheet
        open={reporting}
        onClose={() => setReporting(false)}
        target="venue"
        targetId={card.id}
      />
      <RouteSheet
        open={routing}
        onClose={() => setRouting(false)}
        to={card}
        address={venue && addressLine(venue)}
      />
    </>
  );
}

// The flag's target is much larger than its icon, and should not push the words apart.
const styles = StyleSheet.create({
  overline: { minHeight: layout.target, marginTop: -space.sm, marginRight: -space.sm, zIndex: 1 },
  name: { marginTop: -space.xs },
});
