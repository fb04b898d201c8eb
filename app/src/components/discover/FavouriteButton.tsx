import type { VenueSummary } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAddFavouriteMutation, useRemoveFavouriteMutation } from '../../services/api/discover';
import { IconButton, useTheme, useToast } from '../ui';

interface Props {
  venue: VenueSummary;
  favourite: boolean;
  /** For a list that the venue leaves when it is removed. */
  offerUndo?: boolean;
}

export function FavouriteButton({ venue: { id, name }, favourite, offerUndo }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const toast = useToast();
  const [add] = useAddFavouriteMutation();
  const [remove] = useRemoveFavouriteMutation();

  // The heart answers the tap at once, and follows the server again when that agrees or refuses.
  const [wished, setWished] = useState<boolean>();
  if (wished === favourite) setWished(undefined);
  const on = wished ?? favourite;

  const { run } = useAction(
    async (next: boolean): Promise<void> => {
      setWished(next);
      await (next ? add : remove)({ id }).unwrap();
      if (next || !offerUndo) return;
      toast.show({
        message: t('discover.favourites.removed', { name }),
        action: { title: t('discover.favourites.undo'), onPress: () => void run(true) },
      });
    },
    { onFailure: () => setWished(undefined) },
  );

  return (
    <IconButton
      icon={on ? 'heart' : 'heart-outline'}
      color={on ? colors.danger : undefined}
      label={t(on ? 'discover.favourites.remove' : 'discover.favourites.add')}
      onPress={() => void run(!on)}
    />
  );
}
