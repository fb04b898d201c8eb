import type { reviewEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { listReviews } from './readReviews';
import { deleteReview, replyToReview, saveReview } from './writeReviews';

export const reviews = defineModule<typeof reviewEndpoints>({
  listReviews,
  saveReview,
  deleteReview,
  replyToReview,
});
