import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { layout, space } from '../../utils/theme';
import { Notice } from '../ui';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      message={t('common.offline.banner')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: layout.gutter, marginBottom: space.xs },
});
