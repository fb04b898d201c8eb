import type { Position } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/device';
import { locateDevice } from '../../services/location';
import { useToast } from '../ui';

/** With precise location turned off, a phone answers with a point that may be kilometres away. */
const PRECISE_METRES = 200;

/** The phone's position behind a button, which says why when there is none. */
export function useLocate(onFound: (position: Position) => void, { precise = false } = {}) {
  const { t } = useTranslation();
  const toast = useToast();
  const { openSettings } = useDevice();
  const [busy, setBusy] = useState(false);

  async function run() {
    setBusy(true);
    const fix = await locateDevice({ ask: true, precise });
    setBusy(false);
    if (typeof fix !== 'string' && (!precise || fix.accuracyMetres <= PRECISE_METRES)) {
      return onFound({ lat: fix.lat, lng: fix.lng });
    }
    toast.show({
      tone: 'warning',
      message: t(`addresses.locate.${typeof fix === 'string' ? fix : 'vague'}`),
      action: { title: t('addresses.locate.settings'), onPress: () => void openSettings() },
    });
  }

  return { run, busy };
}
