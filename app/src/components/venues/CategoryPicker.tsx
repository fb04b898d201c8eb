import { categories, type Category } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { categoryIcons } from '../discover/looks';
import { Chip } from '../ui';
import { ChipField } from './ChipField';

interface Props {
  value: Category | undefined;
  onChange: (category: Category) => void;
  error?: string;
}

export function CategoryPicker({ value, onChange, error }: Props) {
  const { t } = useTranslation();
  return (
    <ChipField label={t('venues.profile.category')} error={error}>
      {categories.map((category) => (
        <Chip
          key={category}
          icon={categoryIcons[category]}
          title={t(`discover.categories.${category}`)}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipField>
  );
}
