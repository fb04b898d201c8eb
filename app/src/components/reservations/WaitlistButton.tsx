import type { WaitlistEntry } from '@partiu/contract';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useSignedIn } from '../../hooks/useMe';
import {
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useListWaitlistQuery,
} from '../../services/api/reservations';
import { Button, useToast } from '../ui';

type Target =
  { eventId: string } | { venueId: string; date: string; slot: string; partySize: number };

interface Props extends Pick<ComponentProps<typeof Button>, 'size'> {
  target: Target;
  /** For one of several in a list, each beside its slot. */
  brief?: boolean;
}

const isFor = (target: Target) => (entry: WaitlistEntry) =>
  'eventId' in target
    ? entry.eventId === target.eventId
    : entry.venueId === target.venueId && entry.date === target.date && entry.slot === target.slot;

/** Joins the waiting list for a full slot or a full event, and leaves it again. */
export function WaitlistButton({ target, brief, ...button }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const waits = useListWaitlistQuery(undefined, { skip: !useSignedIn() });
  const [join] = useJoinWaitlistMutation();
  const [leave] = useLeaveWaitlistMutation();
  const entry = waits.currentData?.items.find(isFor(target));

  const toggle = useAction(async () => {
    if (entry) return leave({ id: entry.id }).unwrap();
    await join(target).unwrap();
    toast.success(t('reservations.waitlist.joined'));
  });

  const slot = brief && 'slot' in target ? target.slot : undefined;
  const words = entry
    ? {
        title: t('reservations.waitlist.leave'),
        label: slot && t('reservations.waitlist.leaveFor', { what: slot }),
      }
    : {
        title: t(`reservations.waitlist.${slot ? 'joinShort' : 'join'}`),
        label: slot && t('reservations.waitlist.joinSlot', { slot }),
      };
  return (
    <Button
      {...button}
      {...words}
      variant="secondary"
      icon={entry ? 'notifications-off-outline' : 'notifications-outline'}
      loading={toggle.busy}
      disabled={toggle.offline}
      onPress={toggle.run}
    />
  );
}
