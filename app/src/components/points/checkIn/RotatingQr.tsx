import { CHECK_IN_POINTS, QR_BUCKET_MS, type Answer, type Endpoints } from '@partiu/contract';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
// Held at 6.3.1: later versions bundle a CSS parser, only to draw SVG logos.
import QRCode from 'react-native-qrcode-svg';
import { usePhoneClock } from '../../../hooks/useNow';
import { failureSentence } from '../../../i18n/failureSentence';
import { layout, space } from '../../../utils/theme';
import { Card, EmptyState, makeStyles, Notice, ProgressBar, Stack, Text, useTheme } from '../../ui';
import { formatPoints } from '../formatPoints';

export type QrBatch = Answer<Endpoints['getVenueQr']>;

/** The light margin that a scanner needs around the pattern, in dark mode too. */
const QUIET_ZONE = space.xl;

interface Props {
  batch: QrBatch;
  /** When the batch came, by the phone's clock. Only the time since then is trusted. */
  receivedAt: number;
  onRetry: () => void;
}

/** The screen stays awake for as long as this is mounted. */
export function RotatingQr({ batch, receivedAt, onRetry }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const side = Math.min(width - 2 * (layout.gutter + space.md), height * 0.36);
  const roomy = height >= layout.tallScreen;

  const serverNow = Date.parse(batch.serverTime) + Math.max(0, usePhoneClock(1000) - receivedAt);
  const current = batch.codes
    .map(({ payload, validFrom }) => ({
      payload,
      leftMs: Date.parse(validFrom) + QR_BUCKET_MS - serverNow,
    }))
    .find(({ leftMs }) => leftMs > 0);

  if (!current) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('points.qr.ranOutTitle')}
        message={t('points.qr.ranOutMessage')}
        action={{ title: t('common.retry'), onPress: onRetry }}
      />
    );
  }

  const seconds = Math.ceil(current.leftMs / 1000);
  return (
    <Stack gap="md" justify="center" style={styles.fill}>
      {!!batch.closedBecause && (
        <Notice tone="warning" message={failureSentence({ code: batch.closedBecause })} />
      )}
      <Card gradient="hero" gap={roomy ? 'lg' : 'sm'}>
        {!batch.closedBecause && (
          <Text
            variant={roomy ? 'title' : 'subheading'}
            tone="onFill"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={roomy && styles.invite}
          >
            {t('points.qr.invite', { points: formatPoints(CHECK_IN_POINTS) })}
          </Text>
        )}
        <View
          accessible
          role="img"
          aria-label={t('points.qr.label', { name: batch.name })}
          style={styles.paper}
        >
          <QRCode
            value={current.payload}
            size={side - 2 * QUIET_ZONE}
            color={colors.qrInk}
            backgroundColor={colors.qrPaper}
          />
        </View>
        <Stack gap="xs" style={styles.countdown}>
          <ProgressBar
            label={t('points.qr.countdown')}
            value={seconds}
            max={QR_BUCKET_MS / 1000}
            tone="onFill"
          />
          <Text variant="caption" tone="onFill" align="center" style={styles.digits}>
            {t('points.qr.next', { seconds })}
          </Text>
        </Stack>
      </Card>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows }) => ({
  fill: { flexGrow: 1 },
  invite: { marginTop: space.xs },
  paper: {
    alignSelf: 'center',
    padding: QUIET_ZONE,
    borderRadius: radius.lg,
    backgroundColor: colors.qrPaper,
    boxShadow: shadows.card,
  },
  countdown: { alignSelf: 'center', width: '60%' },
  digits: { fontVariant: ['tabular-nums'] },
}));
