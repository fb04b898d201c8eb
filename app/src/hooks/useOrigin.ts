import { isApproximate, type Position } from '@partiu/contract';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { followDevice, radiusChosen } from '../store/origin';
import { useMe, useSignedIn } from './useMe';
import { useOnline } from './useOnline';

export interface Origin extends Position {
  source: 'address' | 'cep' | 'device';
  label: string;
  /** Distances from it show a "~". */
  approximate: boolean;
}

/** Where distances are measured from, and how far to look. */
export function useOrigin() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { radius, prefersDevice, device, typedCep, deviceChecked } = useAppSelector(
    (state) => state.origin,
  );
  const me = useMe();
  const online = useOnline();
  const awaitingAccount = useSignedIn() && !me && online;
  const address = me?.activeAddress;
  const place = address ?? typedCep;
  const wantsDevice = prefersDevice || (!place && !awaitingAccount);

  useEffect(() => {
    if (!wantsDevice) return;
    void dispatch(followDevice());
    const watch = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void dispatch(followDevice()),
    );
    return () => watch.remove();
  }, [dispatch, wantsDevice]);

  const origin = useMemo((): Origin | null => {
    if (device && wantsDevice)
      return {
        ...device,
        source: 'device',
        label: t('addresses.origin.device'),
        approximate: false,
      };
    if (place?.lat == null || place.lng === null) return null;
    const { lat, lng, label, precision } = place;
    return {
      lat,
      lng,
      label,
      source: address ? 'address' : 'cep',
      approximate: isApproximate(precision),
    };
  }, [address, device, place, t, wantsDevice]);

  const setRadius = useCallback((km: number) => void dispatch(radiusChosen(km)), [dispatch]);

  return {
    origin,
    /** There is no origin yet, but one may be on its way. */
    locating: !origin && (awaitingAccount || !deviceChecked),
    radius,
    setRadius,
  };
}
