import { dateOf, redemptionStatusAt, timeOf, type Redemption } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../utils/format';
import { space } from '../../../utils/theme';
import { Badge, IconTile, Row, Stack, Text, Ticket } from '../../ui';

const looks = {
  issued: { icon: 'gift', tone: 'points' },
  used: { icon: 'checkmark-circle', tone: 'success' },
  expired: { icon: 'time', tone: 'neutral' },
} as const;

/** A code's status just now. One that this version does not know cannot be shown as usable. */
export function useCodeStatus(redemption: Redemption) {
  const status = redemptionStatusAt(redemption, useNow());
  return status in looks ? status : 'expired';
}

interface Props {
  redemption: Redemption;
  /** For showing across a counter. Otherwise it is a row that opens the large one. */
  large?: boolean;
}

export function CodeTicket({ redemption, large }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, venueName, code, localExpiresAt } = redemption;
  const status = useCodeStatus(redemption);
  const look = looks[status];
  const usable = status === 'issued';

  const statusWord = t(`points.codes.status.${status}`);
  const validUntil = t('points.codes.validUntil', {
    date: formatDate(dateOf(localExpiresAt)),
    time: timeOf(localExpiresAt),
  });
  const footer = usable
    ? ({ title: validUntil, icon: 'time-outline', tone: 'points' } as const)
    : null;
  const letters = (
    <Text
      variant="code"
      align="center"
      tone={usable ? 'default' : 'quiet'}
      aria-label={t('points.codes.spelled', { code: [...code].join(' ') })}
      maxFontSizeMultiplier={1.1}
      style={!usable && styles.spent}
    >
      {code}
    </Text>
  );

  if (large) {
    return (
      <Ticket
        footer={footer}
        stub={
          <Stack gap="xs" style={styles.roomy}>
            {usable && (
              <Text tone="secondary" align="center">
                {t('points.codes.show')}
              </Text>
            )}
            {letters}
          </Stack>
        }
      >
        <Stack align="center" style={styles.roomy}>
          <IconTile round size={72} {...look} />
          <Stack gap="xxs">
            <Text heading variant="title" align="center">
              {title}
            </Text>
            <Text tone="secondary" align="center">
              {venueName}
            </Text>
          </Stack>
          <Badge title={statusWord} {...look} />
        </Stack>
      </Ticket>
    );
  }

  return (
    <Ticket
      label={[title, venueName, statusWord].join(', ')}
      onPress={() => navigation.navigate('Redemption', { id })}
      stub={letters}
      footer={footer ?? { title: statusWord, ...look }}
    >
      <Row gap="sm">
        <IconTile icon="gift" tone={usable ? 'points' : 'neutral'} />
        <Stack flex gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {venueName}
          </Text>
        </Stack>
      </Row>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  roomy: { paddingVertical: space.sm },
  spent: { textDecorationLine: 'line-through' },
});
