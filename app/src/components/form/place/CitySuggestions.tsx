import { limits } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useSuggestCitiesQuery } from '../../../services/api/addresses';
import { Chip, ChipRow } from '../../ui';

interface Props {
  typed: string;
  cep?: string;
  onPick: (place: { city: string; state: string }) => void;
}

export function CitySuggestions({ typed, cep, onPick }: Props) {
  const { t } = useTranslation();
  const { data } = useSuggestCitiesQuery({ q: typed.slice(0, limits.search), cep });
  if (!data?.items.length) return null;
  return (
    <ChipRow label={t('addresses.fields.suggestions')}>
      {data.items.map((place) => {
        const title = `${place.city}, ${place.state}`;
        return <Chip key={title} title={title} onPress={() => onPick(place)} />;
      })}
    </ChipRow>
  );
}
