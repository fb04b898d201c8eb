import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDevice } from '../../../services/device';
import { Button, EmptyState } from '../../ui';

/** Shows its children once the camera is allowed, and says why it is needed before asking. */
export function CameraGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const [permission, request, recheck] = useCameraPermissions();

  // Someone who went to the settings comes back with a new answer.
  useEffect(() => {
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void recheck(),
    );
    return () => listener.remove();
  }, [recheck]);

  if (!permission) return null;
  if (permission.granted) return children;

  const ask = { title: t('points.scanner.ask'), onPress: () => void request() };
  if (permission.status === PermissionStatus.UNDETERMINED)
    return (
      <EmptyState
        icon="camera"
        title={t('points.scanner.askTitle')}
        message={t('points.scanner.askMessage')}
        action={ask}
      />
    );

  return (
    <EmptyState
      icon="videocam-off"
      tone="warning"
      title={t('points.scanner.deniedTitle')}
      message={t('points.scanner.deniedMessage')}
      action={{
        title: t('points.scanner.openSettings'),
        icon: 'settings-outline',
        onPress: () => void openSettings(),
      }}
    >
      {permission.canAskAgain && (
        <Button variant="ghost" title={t('common.retry')} onPress={ask.onPress} />
      )}
    </EmptyState>
  );
}
