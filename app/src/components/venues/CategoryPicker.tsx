import { categories, type Category } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { categoryIcons } from '../../utils/categoryIcons';
import { Chip, ChipField } from '../ui';

interface Props {
  value: Category | undefined;
  onChange: (category: Category) => void;
  /** The form was sent, or tried to go on, without one. */
  missing?: boolean;
}

export function CategoryPicker({ value, onChange, missing }: Props) {
  const { t } = useTranslation();
  return (
    <ChipField
      label={t('venues.profile.category')}
      error={missing ? t('venues.profile.chooseCategory') : undefined}
    >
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
