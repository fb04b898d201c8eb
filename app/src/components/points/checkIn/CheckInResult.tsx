import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Notice, Row, SectionHeader, Stack, Text, useTheme } from '../../ui';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ChallengeProgress } from '../challenges/ChallengeProgress';
import { formatPoints } from '../formatPoints';
import type { CheckIn } from './useScan';

export function CheckInResult({
  checkIn,
  onScanAgain,
}: {
  checkIn: CheckIn;
  onScanAgain: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ink = useTheme().buttons.points.text;
  const { venueId, venueName, pointsAwarded, points, arrived, challenges } = checkIn;
  const finished = challenges.filter(({ completedAt }) => completedAt);
  const underWay = challenges.filter(({ completedAt }) => !completedAt);
  const bonus = finished.reduce((sum, { rewardPoints }) => sum + rewardPoints, 0);
  const earned = `+${formatPoints(pointsAwarded + bonus)}`;
  useAnnouncement(`${t('points.scanner.done')} ${earned}`);

  return (
    <Stack gap="md">
      <Card gradient="glow" padding="lg">
        <Stack role="status" align="center">
          <Icon name="checkmark-circle" color={ink} size={56} />
          <Stack gap="none">
            <Text heading variant="heading" color={ink} align="center">
              {t('points.scanner.done')}
            </Text>
            <Text color={ink} align="center">
              {venueName}
            </Text>
          </Stack>
          <Stack gap="none">
            <Text variant="display" color={ink} align="center">
              {earned}
            </Text>
            {bonus > 0 && (
              <Text variant="caption" color={ink} align="center">
                {t('points.scanner.breakdown', { checkIn: pointsAwarded, challenges: bonus })}
              </Text>
            )}
          </Stack>
          <Text variant="bodyStrong" color={ink} align="center">
            {t('points.scanner.newBalance', { points: formatPoints(points) })}
          </Text>
        </Stack>
      </Card>
      {arrived && <Notice tone="success" message={t('points.scanner.arrived')} />}
      <Row wrap gap="sm">
        <Button
          style={styles.action}
          icon="star"
          title={t('points.scanner.rate')}
          onPress={() => navigation.navigate('ReviewForm', { venueId })}
        />
        <Button
          style={styles.action}
          variant="secondary"
          title={t('points.scanner.again')}
          onPress={onScanAgain}
        />
      </Row>
      {challenges.length > 0 && <SectionHeader title={t('points.challenges.title')} />}
      {[...finished, ...underWay].map((challenge) => (
        <Card key={challenge.id}>
          <ChallengeProgress challenge={challenge} />
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
