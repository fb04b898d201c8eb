import { useTranslation } from 'react-i18next';
import { useConfirm } from '../ui';

/** Asks whether distances may be measured from the middle of a city. */
export function useAcceptCityCentre() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (city: string) =>
    confirm({
      title: t('addresses.cityOnly.title', { city }),
      message: t('addresses.cityOnly.message'),
      confirmTitle: t('addresses.cityOnly.accept'),
      cancelTitle: t('addresses.cityOnly.decline'),
    });
}
