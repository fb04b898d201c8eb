import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EmptyState, IconButton, makeStyles, useTheme } from '../../ui';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const CORNERS =
  'M3 24V15A12 12 0 0 1 15 3H24M76 3H85A12 12 0 0 1 97 15V24M97 76V85A12 12 0 0 1 85 97H76M24 97H15A12 12 0 0 1 3 85V76';

interface Props {
  onCode: (text: string) => void;
  /** Drawn over the foot of the picture. */
  children: ReactNode;
}

/** The camera runs for as long as this is mounted. */
export function Viewfinder({ onCode, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);

  if (broken) {
    return (
      <EmptyState
        icon="videocam-off"
        tone="warning"
        title={t('points.scanner.brokenTitle')}
        message={t('points.scanner.brokenMessage')}
        action={{ title: t('common.retry'), onPress: () => setBroken(false) }}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <CameraView
        style={StyleSheet.absoluteFill}
        enableTorch={torch}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={() => setBroken(true)}
      />
      <View aria-hidden style={styles.aim}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none" strokeLinecap="round">
          <Path d={CORNERS} stroke={colors.scrim} strokeOpacity={0.4} strokeWidth={3.2} />
          <Path d={CORNERS} stroke={colors.onFill} strokeWidth={2} />
        </Svg>
      </View>
      <View style={styles.torch}>
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          tone={torch ? 'points' : 'default'}
          label={t(torch ? 'points.scanner.torchOff' : 'points.scanner.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 280,
    justifyContent: 'space-between',
    padding: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.qrInk,
    overflow: 'hidden',
  },
  aim: {
    position: 'absolute',
    top: '14%',
    bottom: '22%',
    left: '16%',
    right: '16%',
    pointerEvents: 'none',
  },
  torch: { alignSelf: 'flex-end' },
}));
