import type { Venue } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/query';
import { ReviewForm } from '../../components/reviews/ReviewForm';
import { EmptyState, Screen } from '../../components/ui';
import { openTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useGetVenueQuery } from '../../services/api/venues';

const mayReview = ({ myReview, hasCheckedIn, role }: Venue) =>
  !!myReview || (hasCheckedIn && !role);

export function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>) {
  const { t } = useTranslation();
  const query = useGetVenueQuery({ id: route.params.venueId });
  const title = t('account.reviewForm.title');
  // The copy on the phone may date from before the check-in.
  const mayBeStale = query.isFetching && query.currentData && !mayReview(query.currentData);

  return (
    <QueryView
      query={{ ...query, currentData: mayBeStale ? undefined : query.currentData }}
      screen={{ title }}
    >
      {(venue) =>
        mayReview(venue) ? (
          <ReviewForm venue={venue} />
        ) : (
          <Screen scroll title={title} subtitle={venue.name}>
            <EmptyState
              icon="star"
              title={t('account.reviewForm.locked')}
              message={t(venue.role ? 'errors.codes.OWN_VENUE' : 'errors.codes.CHECKIN_REQUIRED')}
              action={
                venue.role
                  ? undefined
                  : {
                      title: t('common.tabs.CheckIn'),
                      icon: 'qr-code',
                      onPress: () => openTab('CheckIn'),
                    }
              }
            />
          </Screen>
        )
      }
    </QueryView>
  );
}
