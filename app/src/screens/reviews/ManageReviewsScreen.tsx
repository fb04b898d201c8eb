import type { Review } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/query';
import { RatingSummary } from '../../components/reviews/RatingSummary';
import { ReviewRow } from '../../components/reviews/ReviewRow';
import { shownName } from '../../components/reviews/shownName';
import { Button, EmptyState, Notice, Screen, Stack } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import type { ScreenProps } from '../../navigation/types';
import { useListReviewsInfiniteQuery } from '../../services/api/account';
import { space } from '../../utils/theme';

export function ManageReviewsScreen({ navigation }: ScreenProps<'ManageReviews'>) {
  const { t } = useTranslation();
  const venue = useManagedVenue();
  const query = useListReviewsInfiniteQuery({ id: venue.id });
  const rating = query.currentData?.pages[0];
  const mayReply = venue.role === 'owner';

  return (
    <Screen title={t('account.reviews.title')} subtitle={venue.name}>
      <PagedList<Review>
        query={query}
        ListHeaderComponent={
          rating && (
            <Stack gap="md" style={styles.header}>
              <RatingSummary rating={rating} />
              {!mayReply && <Notice tone="neutral" message={t('account.reply.ownerOnly')} />}
            </Stack>
          )
        }
        renderItem={({ item }) => (
          <ReviewRow review={item}>
            {mayReply && !item.reply && (
              <Button
                size="sm"
                variant="secondary"
                icon="arrow-undo"
                title={t('account.reply.action')}
                label={t('account.reply.to', { name: shownName(item) })}
                style={styles.reply}
                onPress={() => navigation.navigate('ReviewReply', { id: item.id })}
              />
            )}
          </ReviewRow>
        )}
        empty={
          <EmptyState
            icon="star"
            title={t('account.reviews.empty')}
            message={t('account.reviews.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.md },
  reply: { alignSelf: 'flex-start' },
});
