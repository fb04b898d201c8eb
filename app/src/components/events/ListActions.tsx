import { eventPhase, isEventCheckInOpen, placesLeft, type EventSummary } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { openTab } from '../../navigation/actions';
import { useJoinListMutation, useLeaveListMutation } from '../../services/api/events';
import { WaitlistButton } from '../reservations/WaitlistButton';
import { OfflineNote } from '../shell/OfflineNote';
import { Button, Icon, Row, Text, useCelebration, useToast } from '../ui';
import { counted, priceRange } from './eventText';

const FEW_PLACES = 20;

interface Props {
  event: EventSummary;
  now: Date;
}

/** What an event's sticky bar offers. */
export function ListActions({ event, now }: Props) {
  const { t } = useTranslation();
  const phase = eventPhase(event, now);
  if (phase === 'cancelled' || phase === 'over')
    return <DisabledButton title={t(`events.list.${phase}`)} />;
  if (phase === 'running')
    return (
      <Row stacks>
        {event.going ? <OnTheList /> : <DisabledButton flex title={t('events.list.closed')} />}
        <CheckInButton flex />
      </Row>
    );

  return (
    <>
      <OfflineNote />
      {event.going ? <Going event={event} now={now} /> : <NotGoing event={event} />}
    </>
  );
}

function NotGoing({ event }: Pick<Props, 'event'>) {
  const { t } = useTranslation();
  const me = useMe();
  const celebrate = useCelebration();
  const [joinList] = useJoinListMutation();
  const join = useAction(async () => {
    await joinList({
      id: event.id,
      fullName: me?.fullName ?? undefined,
      phone: me?.phone ?? undefined,
    }).unwrap();
    celebrate({ title: t('events.list.joined'), message: event.name, icon: 'ticket' });
  });
  const left = placesLeft(event);

  if (left <= 0)
    return (
      <>
        <DisabledButton title={t('events.status.full')} />
        <WaitlistButton target={{ eventId: event.id }} />
      </>
    );
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{priceRange(event)}</Text>
        {left <= FEW_PLACES && (
          <Text variant="captionStrong" tone="warning">
            {t('events.placesLeft', counted(left))}
          </Text>
        )}
      </Row>
      <Button
        size="lg"
        title={t('events.list.confirm')}
        loading={join.busy}
        disabled={join.offline}
        onPress={join.run}
      />
    </>
  );
}

function Going({ event, now }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const [leaveList] = useLeaveListMutation();
  const leave = useAction(
    async () => {
      await leaveList({ id: event.id }).unwrap();
      toast.info(t('events.list.left'));
    },
    {
      confirm: {
        title: t('events.list.ask.title'),
        message: t('events.list.ask.message'),
        confirmTitle: t('events.list.ask.confirm'),
        cancelTitle: t('events.list.ask.cancel'),
        variant: 'danger',
      },
    },
  );

  return (
    <>
      <Row stacks>
        <OnTheList />
        <Button
          variant="secondary"
          title={t('events.list.leave')}
          loading={leave.busy}
          disabled={leave.offline}
          onPress={leave.run}
        />
      </Row>
      {isEventCheckInOpen(event.startsAt, now) && <CheckInButton />}
    </>
  );
}

function OnTheList() {
  const { t } = useTranslation();
  return (
    <Row flex>
      <Icon name="checkmark-circle" size={26} tone="success" />
      <Text flex variant="bodyStrong" tone="success">
        {t('events.status.going')}
      </Text>
    </Row>
  );
}

function CheckInButton({ flex }: { flex?: boolean }) {
  const { t } = useTranslation();
  return (
    <Button
      flex={flex}
      icon="scan"
      title={t('events.list.checkIn')}
      onPress={() => openTab('CheckIn')}
    />
  );
}

const DisabledButton = (button: { title: string; flex?: boolean }) => (
  <Button {...button} disabled onPress={() => {}} />
);
