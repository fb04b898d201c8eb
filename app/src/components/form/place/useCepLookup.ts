import { type Answer, type Endpoints, parseCep } from '@partiu/contract';
import { useRef, useState } from 'react';
import { asFailure } from '../../../services/api';
import { useLazyLookUpCepQuery } from '../../../services/api/addresses';

export type FoundCep = Answer<Endpoints['lookUpCep']>;

/** Looks a CEP up once it has eight digits. An answer for one that has been typed over is dropped. */
export function useCepLookup(onAnswer: (found: FoundCep | null) => void) {
  const [lookUpCep] = useLazyLookUpCepQuery();
  const [status, setStatus] = useState<'idle' | 'searching' | 'found' | 'unknown' | 'failed'>(
    'idle',
  );
  const latest = useRef<string>(undefined);

  async function lookUp(typed: string) {
    const cep = parseCep(typed);
    latest.current = cep;
    setStatus(cep ? 'searching' : 'idle');
    if (!cep) return;

    const { data, error } = await lookUpCep({ cep });
    if (latest.current !== cep) return;
    if (error && asFailure(error).code !== 'NOT_FOUND') return setStatus('failed');
    setStatus(data ? 'found' : 'unknown');
    onAnswer(data ?? null);
  }

  return { lookUp, status };
}
