import { useNavigation } from '@react-navigation/native';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useUpdateVenueMutation, type VenueChanges } from '../../services/api/venues';
import { useSubmitForm } from '../form';
import { useToast } from '../ui';
import { describeHeld } from './heldPlaces';

/** A form over some fields of the managed venue. Saving says what guests keep, and closes the screen. */
export function useVenueForm<Input extends FieldValues, Output extends VenueChanges>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  toChanges: (values: Output) => VenueChanges = (values) => values,
) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { id } = useManagedVenue();
  const [updateVenue] = useUpdateVenueMutation();

  return useSubmitForm({
    schema,
    defaultValues,
    send: (values) => updateVenue({ ...toChanges(values), id }).unwrap(),
    onSaved({ affected }) {
      const held = describeHeld(affected);
      if (held)
        toast.show({
          tone: 'warning',
          icon: 'ticket',
          title: t('common.saved'),
          message: t('venues.held.afterEdit', { held }),
        });
      else toast.success(t('common.saved'));
      navigation.goBack();
    },
  });
}
