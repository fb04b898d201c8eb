import { type Address, addressInput } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useMe } from '../../hooks/useMe';
import {
  useCreateAddressMutation,
  useLazyGeocodeQuery,
  useUpdateAddressMutation,
} from '../../services/api/addresses';
import { useAppDispatch } from '../../store/hooks';
import { addressChosen } from '../../store/origin';
import { useSubmitForm } from '../form';
import { blankPlace } from '../form/place/placeValues';
import { useAcceptCityCentre } from '../location/useAcceptCityCentre';
import { useToast } from '../ui';

/** A new address becomes the active one, and an edited one stays so, as far as its position allows. */
export function useAddressForm(editing?: Address) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const activeId = useMe()?.activeAddressId;
  const acceptCityCentre = useAcceptCityCentre();
  const [geocode] = useLazyGeocodeQuery();
  const [create] = useCreateAddressMutation();
  const [update] = useUpdateAddressMutation();

  async function shouldBeActive({ precision, city }: z.output<typeof addressInput>) {
    if (!precision || (editing && activeId && editing.id !== activeId)) return false;
    const acceptedBefore =
      editing?.id === activeId && editing?.precision === 'city' && editing.city === city;
    return precision !== 'city' || acceptedBefore || acceptCityCentre(city);
  }

  /** Save can be pressed before the search for the position has ended. */
  async function placed(values: z.output<typeof addressInput>) {
    if (values.lat != null) return values;
    const { street, district, city, state, cep } = values;
    const { data } = await geocode({ street, district, city, state, cep: cep ?? undefined }, true);
    return { ...values, lat: data?.lat, lng: data?.lng, precision: data?.precision };
  }

  return useSubmitForm({
    schema: addressInput,
    defaultValues: editing ?? {
      ...blankPlace,
      label: activeId ? '' : t('addresses.labels.home'),
      lat: null,
      lng: null,
      precision: null,
    },
    async send(values) {
      const address = await placed(values);
      const active = await shouldBeActive(address);
      const saved = await (
        editing ? update({ ...address, active, id: editing.id }) : create({ ...address, active })
      ).unwrap();
      return { active, unplaced: saved.lat === null };
    },
    onSaved({ active, unplaced }) {
      if (active && editing?.id !== activeId) dispatch(addressChosen());
      if (unplaced) toast.info(t('addresses.form.savedUnplaced'));
      else toast.success(t('addresses.form.saved'));
      navigation.goBack();
    },
  });
}
