import { useTranslation } from 'react-i18next';
import { useOrigin } from '../../hooks/useOrigin';
import { useAppDispatch } from '../../store/hooks';
import { deviceChosen } from '../../store/origin';
import { PanelRow } from '../ui';
import { useLocate } from './useLocate';

export function DeviceRow({ onChosen }: { onChosen?: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { origin } = useOrigin();
  const locate = useLocate((position) => {
    dispatch(deviceChosen(position));
    onChosen?.();
  });

  return (
    <PanelRow
      icon="navigate"
      title={t('addresses.origin.useDevice')}
      label={t('addresses.origin.useDevice')}
      subtitle={t(locate.busy ? 'addresses.position.searching' : 'addresses.origin.deviceHint')}
      selected={origin?.source === 'device'}
      disabled={locate.busy}
      onPress={locate.run}
    />
  );
}
