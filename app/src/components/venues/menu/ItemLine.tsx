import type { MenuItem, MenuSection } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUpdateMenuItemMutation } from '../../../services/api/venues';
import { formatMoney } from '../../../utils/format';
import { photoUri } from '../../../utils/photoUri';
import { Card, Icon, isLargeText, makeStyles, Photo, Stack, Text, Touchable } from '../../ui';
import { MoveButtons } from './MoveButtons';
import { reorder } from './reorder';
import { useQuickEdit } from './useQuickEdit';

interface Props {
  item: MenuItem;
  section: MenuSection;
  sorting: boolean;
}

export function ItemLine({ item, section, sorting }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const quickEdit = useQuickEdit();
  const [updateItem] = useUpdateMenuItemMutation();
  const { id, name, soldOut } = item;
  const price = formatMoney(item.priceCents);

  const change = (changes: { soldOut?: boolean; order?: number }) =>
    quickEdit(
      (sections) => {
        const items = sections[section.order]?.items ?? [];
        items[item.order] = { ...item, ...changes };
        reorder(items, item.order, changes.order ?? item.order);
      },
      () => updateItem({ id, ...changes }).unwrap(),
    );

  return (
    <Card padding="xs" gap="xxs" style={styles.line}>
      <Touchable
        label={`${name}, ${price}`}
        style={styles.main}
        onPress={() => navigation.navigate('MenuItemEditor', { id })}
      >
        {!isLargeText() && (
          <Photo
            uri={photoUri(item.photo, 'thumb')}
            style={[styles.photo, soldOut && styles.faded]}
          />
        )}
        <Stack flex gap="none">
          <Text variant="bodyStrong" tone={soldOut ? 'quiet' : 'default'} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="secondary">
            {price}
          </Text>
        </Stack>
      </Touchable>
      {sorting ? (
        <MoveButtons
          entry={item}
          among={section.items.length}
          onMove={(order) => change({ order })}
        />
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={soldOut}
          label={`${t('venues.menu.soldOut')}: ${name}`}
          style={styles.soldOut}
          onPress={() => change({ soldOut: !soldOut })}
        >
          <Icon
            name={soldOut ? 'checkbox' : 'square-outline'}
            size={22}
            tone={soldOut ? 'danger' : 'quiet'}
          />
          <Text variant="micro" tone={soldOut ? 'danger' : 'quiet'} maxFontSizeMultiplier={1.4}>
            {t('venues.menu.soldOut')}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.xxs },
  photo: { width: 48, height: 48, borderRadius: radius.sm },
  faded: { opacity: 0.45 },
  soldOut: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xxs },
}));
