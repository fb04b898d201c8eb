import type { Address } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useUpdateMeMutation } from '../../services/api/session';
import { useAppDispatch } from '../../store/hooks';
import { addressChosen } from '../../store/origin';
import { useAcceptCityCentre } from '../location/useAcceptCityCentre';
import { useToast } from '../ui';

/** Makes an address the one that distances are measured from. */
export function useActivateAddress(onActive?: () => void) {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const activeId = useMe()?.activeAddressId;
  const acceptCityCentre = useAcceptCityCentre();
  const [updateMe] = useUpdateMeMutation();

  function measureFromIt() {
    dispatch(addressChosen());
    onActive?.();
  }

  const change = useAction(async ({ id, precision, city }: Address) => {
    if (precision === 'city' && !(await acceptCityCentre(city))) return;
    await updateMe({ activeAddressId: id }).unwrap();
    measureFromIt();
  });

  return async (address: Address) => {
    if (address.lat === null) toast.info(t('errors.codes.ADDRESS_WITHOUT_POSITION'));
    else if (address.id === activeId) measureFromIt();
    else await change.run(address);
  };
}
