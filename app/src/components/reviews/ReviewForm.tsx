import { endpoints, limits, type Venue } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDeleteReviewMutation, useSaveReviewMutation } from '../../services/api/account';
import { photoUri } from '../../utils/photoUri';
import { radius } from '../../utils/theme';
import { FormTextField, SubmitButton, useSubmitForm } from '../form';
import { Button, Card, FieldNote, Photo, Screen, Stack, StarsInput, Text, useToast } from '../ui';

const verdicts = ['awful', 'poor', 'fair', 'good', 'great'] as const;

export function ReviewForm({ venue: { id, name, photos, myReview } }: { venue: Venue }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const [saveReview] = useSaveReviewMutation();
  const [deleteReview] = useDeleteReviewMutation();

  const form = useSubmitForm({
    schema: endpoints.saveReview.input,
    defaultValues: myReview ?? { stars: 0, comment: '' },
    send: (values) => saveReview({ id, ...values }).unwrap(),
    onSaved: () => finish(t('account.reviewForm.published')),
  });
  const { field: stars, fieldState } = useController({ control: form.control, name: 'stars' });

  function finish(message: string) {
    form.withoutAsking(navigation.goBack);
    toast.success(message);
  }

  const remove = useAction(
    async () => {
      await deleteReview({ id }).unwrap();
      finish(t('account.reviewForm.deleted'));
    },
    {
      confirm: {
        title: t('account.reviewForm.askDelete'),
        message: t('account.reviewForm.askDeleteHint'),
        confirmTitle: t('common.delete'),
        variant: 'danger',
      },
    },
  );

  return (
    <Screen
      scroll
      title={t(myReview ? 'account.reviewForm.editTitle' : 'account.reviewForm.title')}
      subtitle={name}
      footer={
        <SubmitButton
          form={form}
          disabled={remove.busy}
          title={t(myReview ? 'common.save' : 'account.reviewForm.publish')}
        />
      }
    >
      <Card>
        <Stack align="center" gap="xs">
          <Photo
            uri={photoUri(photos[0] ?? null, 'thumb')}
            icon="storefront"
            style={styles.photo}
          />
          <Text heading variant="heading" align="center">
            {t('account.reviewForm.question')}
          </Text>
          <StarsInput
            label={t('account.reviewForm.question')}
            value={stars.value}
            onChange={stars.onChange}
          />
          {fieldState.error ? (
            <FieldNote error={t('account.reviewForm.noStars')} />
          ) : (
            <Text variant="captionStrong" tone="secondary">
              {t(`account.reviewForm.verdicts.${verdicts[stars.value - 1] ?? 'none'}`)}
            </Text>
          )}
        </Stack>
      </Card>
      <FormTextField
        multiline
        control={form.control}
        name="comment"
        label={t('account.reviewForm.comment')}
        placeholder={t('account.reviewForm.placeholder')}
        hint={t('account.reviewForm.hint')}
        limit={limits.comment}
      />
      {myReview && (
        <Button
          variant="ghostDanger"
          icon="trash-outline"
          title={t('account.reviewForm.delete')}
          loading={remove.busy}
          disabled={remove.offline || form.busy}
          onPress={remove.run}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { width: 72, height: 72, borderRadius: radius.lg } });
