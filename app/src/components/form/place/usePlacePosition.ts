import { endpoints, parseCep, type Position, type Precision } from '@partiu/contract';
import { useEffect, useRef, useState } from 'react';
import { useLazyGeocodeQuery } from '../../../services/api/addresses';
import type { PlaceForm } from './placeValues';

const TYPING_PAUSE_MS = 400;

type Found = Position & { precision: Precision };

/** Keeps a form's position in step with the address in it, unless the person has marked the spot. */
export function usePlacePosition(form: PlaceForm) {
  const [geocode] = useLazyGeocodeQuery();
  const [state, setState] = useState<'searching' | 'doubtful'>();
  const markedJustNow = useRef(false);
  const search = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(search.current), []);

  function set(found?: Found) {
    clearTimeout(search.current);
    search.current = undefined;
    setState(undefined);
    for (const name of ['lat', 'lng', 'precision'] as const)
      form.setValue(name, found?.[name] ?? null, { shouldDirty: true });
    if (found) form.clearErrors(['lat', 'lng']);
  }

  /** The address is now another place. `found` is its position, when that is already known. */
  function moved(found?: Found) {
    if (markedJustNow.current) return;
    set(found);
    const values = form.getValues();
    const query = endpoints.geocode.input.safeParse({ ...values, cep: parseCep(values.cep ?? '') });
    if (found || !query.success) return;

    setState('searching');
    const timer = setTimeout(async () => {
      const { data } = await geocode(query.data, true);
      if (search.current === timer) set(data);
    }, TYPING_PAUSE_MS);
    search.current = timer;
  }

  /** A corrected spelling must not cost a position that someone went to the door to mark. */
  function reworded() {
    const { lat, precision } = form.getValues();
    if (lat == null || (precision ?? 'device') !== 'device') moved();
    else if (!markedJustNow.current) setState('doubtful');
  }

  function mark(position: Position) {
    markedJustNow.current = true;
    set({ ...position, precision: 'device' });
  }

  return { state, moved, reworded, mark };
}
