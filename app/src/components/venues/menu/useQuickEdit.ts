import type { MenuSection } from '@partiu/contract';
import { useAction } from '../../../hooks/useAction';
import { useManagedVenue } from '../../../hooks/useManagedVenue';
import { editShownMenu } from '../../../services/api/venues';
import { useAppDispatch } from '../../../store/hooks';

/** A one-tap change of the menu: it shows at once, and is taken back if it could not be saved. */
export function useQuickEdit() {
  const dispatch = useAppDispatch();
  const { id } = useManagedVenue();
  return useAction(
    async (show: (sections: MenuSection[]) => void, save: () => Promise<unknown>) => {
      const shown = dispatch(editShownMenu(id, show));
      await save().catch((error: unknown) => {
        shown.undo();
        throw error;
      });
    },
  ).run;
}
