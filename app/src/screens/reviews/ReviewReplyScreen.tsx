import { endpoints, limits } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { FormTextField, SubmitButton, useSubmitForm } from '../../components/form';
import { QueryView } from '../../components/query';
import { ReviewRow } from '../../components/reviews/ReviewRow';
import { NotFoundState } from '../../components/shell/NotFoundState';
import { Screen, useToast } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import type { ScreenProps } from '../../navigation/types';
import { itemsOf } from '../../services/api';
import { useListReviewsInfiniteQuery, useReplyToReviewMutation } from '../../services/api/account';

export function ReviewReplyScreen({ route, navigation }: ScreenProps<'ReviewReply'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const venue = useManagedVenue();
  const query = useListReviewsInfiniteQuery({ id: venue.id });
  const review = itemsOf(query.currentData).find((item) => item.id === id);
  const [replyToReview] = useReplyToReviewMutation();
  const form = useSubmitForm({
    schema: endpoints.replyToReview.input,
    defaultValues: { reply: '' },
    send: (values) => replyToReview({ id, ...values }).unwrap(),
    onSaved() {
      navigation.goBack();
      toast.success(t('account.reply.published'));
    },
  });

  return (
    <Screen
      scroll
      title={t('account.reply.action')}
      subtitle={venue.name}
      footer={review && <SubmitButton form={form} title={t('account.reply.publish')} />}
    >
      <QueryView query={query}>
        {() =>
          review ? (
            <>
              <ReviewRow review={review} />
              <FormTextField
                multiline
                control={form.control}
                name="reply"
                label={t('account.reply.label')}
                hint={t('account.reply.hint')}
                limit={limits.comment}
              />
            </>
          ) : (
            <NotFoundState />
          )
        }
      </QueryView>
    </Screen>
  );
}
