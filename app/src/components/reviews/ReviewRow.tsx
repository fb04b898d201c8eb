import type { Review } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/format';
import { Avatar, Card, Icon, IconButton, makeStyles, Row, Stack, Stars, Text } from '../ui';
import { ReviewMenu } from './ReviewMenu';
import { shownName } from './shownName';

export function ReviewRow({ review, children }: { review: Review; children?: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const age = formatAge(review.createdAt, useNow());
  const wasEdited = review.updatedAt !== review.createdAt;

  return (
    <Card testID="review">
      <Row gap="sm" style={styles.heading}>
        <Avatar name={review.authorName} />
        <Stack flex gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {review.mine ? t('account.reviews.mine') : shownName(review)}
          </Text>
          <Row wrap style={styles.byline}>
            <Stars value={review.stars} size={14} />
            <Text variant="caption" tone="quiet">
              {wasEdited ? `${age} · ${t('account.reviews.edited')}` : age}
            </Text>
          </Row>
        </Stack>
        {review.mine ? (
          <IconButton
            variant="plain"
            tone="link"
            icon="create-outline"
            label={t('account.reviews.editMine')}
            onPress={() => navigation.navigate('ReviewForm', { venueId: review.venueId })}
          />
        ) : (
          // A recycled row must not hand a half-written report to another review.
          <ReviewMenu key={review.id} review={review} />
        )}
      </Row>
      {!!review.comment && <Text>{review.comment}</Text>}
      {!!review.reply && (
        <Stack gap="xxs" style={styles.reply}>
          <Row>
            <Icon name="storefront" size={14} tone="link" />
            <Text flex variant="captionStrong">
              {t('account.reviews.venueReply')}
            </Text>
          </Row>
          <Text>{review.reply}</Text>
        </Stack>
      )}
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space, tones }) => ({
  heading: { marginRight: -space.xs },
  byline: { rowGap: 0 },
  reply: { padding: space.sm, borderRadius: radius.sm, backgroundColor: tones.neutral.background },
}));
