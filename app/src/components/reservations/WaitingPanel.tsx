import { venueToday, type WaitlistEntry } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useLeaveWaitlistMutation } from '../../services/api/reservations';
import { formatDay, formatTimeOfNight } from '../../utils/format';
import { IconButton, Panel, PanelRow } from '../ui';

function WaitingRow({ entry, today }: { entry: WaitlistEntry; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  const { id, name, venueId, eventId, date, slot, partySize } = entry;
  const leave = useAction(() => leaveWaitlist({ id }).unwrap());
  const when = date ? [formatDay(date, today), slot && formatTimeOfNight(date, slot)] : [];
  const what = partySize
    ? t('reservations.people', { count: partySize })
    : t('reservations.waitlist.eventList');

  return (
    <PanelRow
      icon="notifications"
      title={name}
      subtitle={[...when, what].filter(Boolean).join(' · ')}
      onPress={() =>
        eventId
          ? navigation.navigate('Event', { id: eventId })
          : navigation.navigate('Reserve', {
              venueId,
              date: date ?? undefined,
              partySize: partySize ?? undefined,
            })
      }
      trailing={
        <IconButton
          icon="close"
          variant="plain"
          label={t('reservations.waitlist.leaveFor', { what: name })}
          loading={leave.busy}
          disabled={leave.offline}
          onPress={leave.run}
        />
      }
    />
  );
}

export function WaitingPanel({ entries }: { entries: WaitlistEntry[] }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Panel title={t('reservations.waitlist.title')}>
      {entries.map((entry) => (
        <WaitingRow key={entry.id} entry={entry} today={venueToday(entry, now)} />
      ))}
    </Panel>
  );
}
