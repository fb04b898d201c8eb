import type { Booking } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useMoveReservationMutation } from '../../services/api/reservations';
import { Button, Row, useToast } from '../ui';
import { ReasonButton } from './ReasonButton';

export function AnswerButtons({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [move] = useMoveReservationMutation();
  const { id } = booking;
  const approve = useAction(async () => {
    await move({ id, status: 'approved' }).unwrap();
    toast.success(t('floor.requests.approved'));
  });

  return (
    <Row stacks gap="sm">
      <ReasonButton
        flex
        booking={booking}
        move="decline"
        variant="secondary"
        title={t('floor.requests.decline')}
        disabled={approve.busy}
        send={(reason) => move({ id, status: 'declined', reason }).unwrap()}
      />
      <Button
        flex
        title={t('floor.requests.approve')}
        loading={approve.busy}
        onPress={() => void approve.run()}
      />
    </Row>
  );
}
