import { endpoints } from '@partiu/contract';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, SubmitButton, useSubmitForm } from '../../components/form';
import { PlaceFields } from '../../components/form/place/PlaceFields';
import { blankPlace } from '../../components/form/place/placeValues';
import { Button, ProgressBar, Screen, Stack, Text } from '../../components/ui';
import { CategoryPicker } from '../../components/venues/CategoryPicker';
import { slotsIn, usualRange } from '../../components/venues/slotRange';
import { useVenueMode } from '../../hooks/useVenueMode';
import type { ScreenProps } from '../../navigation/types';
import { useCreateVenueMutation } from '../../services/api/venues';

const schema = endpoints.createVenue.input.omit({ slots: true });

export function NewVenueScreen({ navigation }: ScreenProps<'NewVenue'>) {
  const { t } = useTranslation();
  const { enter } = useVenueMode();
  const [createVenue] = useCreateVenueMutation();
  const [step, setStep] = useState<'what' | 'where'>('what');
  const form = useSubmitForm({
    schema,
    defaultValues: { name: '', ...blankPlace, slotCapacity: 2, maxParty: 8 },
    send: (values) =>
      createVenue({ ...values, slots: slotsIn(usualRange[values.category]) }).unwrap(),
    onSaved: (venue) => enter(venue.id, 'MyVenue'),
    askBeforeLeaving: step === 'what',
  });

  // The bar's button, Android's and the swipe all lead back one step.
  usePreventRemove(step === 'where', ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? setStep('what') : navigation.dispatch(action),
  );

  async function goOn() {
    if (await form.trigger(['name', 'category'], { shouldFocus: true })) setStep('where');
  }

  const number = step === 'what' ? 1 : 2;
  const progress = t('venues.create.step', { number });
  return (
    <Screen
      scroll
      background="wash"
      title={t('venues.create.title')}
      subtitle={progress}
      footer={
        step === 'what' ? (
          <Button size="lg" title={t('venues.create.next')} onPress={goOn} />
        ) : (
          <SubmitButton form={form} title={t('venues.create.action')} />
        )
      }
    >
      <ProgressBar label={progress} value={number} max={2} />
      <Stack gap="xxs">
        <Text heading variant="largeTitle">
          {t(`venues.create.${step}.title`)}
        </Text>
        <Text tone="secondary">{t(`venues.create.${step}.message`)}</Text>
      </Stack>
      {step === 'what' ? (
        <>
          <FormTextField
            control={form.control}
            name="name"
            label={t('venues.profile.name')}
            icon="storefront-outline"
            autoCapitalize="words"
            onChangeText={() => form.clearErrors('name')}
          />
          <Controller
            control={form.control}
            name="category"
            render={({ field, fieldState }) => (
              <CategoryPicker
                value={field.value}
                onChange={field.onChange}
                missing={fieldState.invalid && !field.value}
              />
            )}
          />
        </>
      ) : (
        <PlaceFields autoFocus form={form} kind="door" />
      )}
    </Screen>
  );
}
