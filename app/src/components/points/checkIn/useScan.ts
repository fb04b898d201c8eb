import { parseQrPayload, type Answer, type Endpoints } from '@partiu/contract';
import { useCallback, useRef, useState } from 'react';
import { asFailure, type Failure } from '../../../services/api';
import { useCheckInMutation } from '../../../services/api/points';
import { useCelebration } from '../../ui';

export type CheckIn = Answer<Endpoints['checkIn']>;

export type Scan =
  | { step: 'aiming' | 'sending' }
  | { step: 'refused'; failure: Failure }
  | { step: 'unanswered'; failure: Failure; payload: string }
  | { step: 'done'; checkIn: CheckIn };

const AIMING: Scan = { step: 'aiming' };
const FOREIGN: Scan = { step: 'refused', failure: { code: 'QR_INVALID' } };

const isFinal = ({ status = 500, code }: Failure) => status < 500 && code !== 'RATE_LIMITED';

/**
 * Turns what the camera sees into check-ins. The camera reports a code several times a second, so each
 * is sent once, and from then on gets its remembered outcome.
 */
export function useScan() {
  const [checkIn] = useCheckInMutation();
  const celebrate = useCelebration();
  const [scan, setScan] = useState(AIMING);
  const outcomes = useRef(new Map<string, Scan>());
  const listening = useRef(true);

  const send = useCallback(
    async (payload: string) => {
      if (!listening.current) return;
      listening.current = false;
      setScan({ step: 'sending' });
      try {
        const answer = await checkIn({ payload }).unwrap();
        outcomes.current.set(payload, {
          step: 'refused',
          failure: { code: 'ALREADY_CHECKED_IN', arrived: answer.arrived },
        });
        setScan({ step: 'done', checkIn: answer });
        celebrate();
      } catch (error) {
        const failure = asFailure(error);
        const outcome: Scan = isFinal(failure)
          ? { step: 'refused', failure }
          : { step: 'unanswered', failure, payload };
        outcomes.current.set(payload, outcome);
        setScan(outcome);
        listening.current = true;
      }
    },
    [checkIn, celebrate],
  );

  const see = useCallback(
    (text: string) => {
      if (!listening.current) return;
      const known = parseQrPayload(text) ? outcomes.current.get(text) : FOREIGN;
      if (known) setScan(known);
      else void send(text);
    },
    [send],
  );

  const restart = useCallback(() => {
    listening.current = true;
    setScan(AIMING);
  }, []);

  return { scan, see, send, restart };
}
