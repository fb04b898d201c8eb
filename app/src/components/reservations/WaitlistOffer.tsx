import { isAfterMidnight } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { formatDay, formatSmallHours } from '../../utils/format';
import { OfflineNote } from '../shell/OfflineNote';
import { Button, Card, Panel, PanelRow, Sheet, Stack, Text } from '../ui';
import { WaitlistButton } from './WaitlistButton';

interface Props {
  table: { venueId: string; date: string; partySize: number };
  slots: string[];
  today: string;
}

/** Stands beside the full slots. With several, a sheet asks which of them to wait for. */
export function WaitlistOffer({ table, slots, today }: Props) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const [choosing, setChoosing] = useState(false);
  const only = slots.length === 1 ? slots[0] : undefined;

  return (
    <Card>
      <Stack gap="none">
        <Text variant="bodyStrong">
          {only
            ? t('reservations.waitlist.oneFull', { slot: only })
            : t('reservations.waitlist.manyFull', { count: slots.length })}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('reservations.waitlist.how')}
        </Text>
      </Stack>
      {only ? (
        <WaitlistButton target={{ ...table, slot: only }} />
      ) : (
        <Button
          variant="secondary"
          icon="notifications-outline"
          title={t('reservations.waitlist.join')}
          onPress={() => requireSignIn(() => setChoosing(true))}
        />
      )}
      <Sheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('reservations.waitlist.join')}
        subtitle={`${formatDay(table.date, today)} · ${t('reservations.people', { count: table.partySize })}`}
      >
        <Panel>
          {slots.map((slot) => (
            <PanelRow
              key={slot}
              title={slot}
              subtitle={isAfterMidnight(slot) ? formatSmallHours(table.date) : undefined}
              trailing={<WaitlistButton brief size="sm" target={{ ...table, slot }} />}
            />
          ))}
        </Panel>
        <OfflineNote />
      </Sheet>
    </Card>
  );
}
