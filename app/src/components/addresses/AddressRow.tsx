import { type Address, addressLine, isApproximate } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, IconTile, makeStyles, Row, Stack, Text, Touchable } from '../ui';
import { labelIcon } from './labels';

interface Props {
  address: Address;
  active: boolean;
  onActivate: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function AddressRow({ address, active, onActivate, onEdit, onDelete }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, precision } = address;
  const unplaced = address.lat === null;
  const warning = unplaced
    ? t('addresses.list.unplaced')
    : isApproximate(precision) && t('addresses.position.approximate');

  return (
    <Row gap="none" align="flex-start" style={[styles.row, active && styles.active]}>
      <Touchable
        role="radio"
        aria-checked={active}
        label={[label, addressLine(address), warning].filter(Boolean).join(', ')}
        onPress={onActivate}
        style={styles.choice}
      >
        <IconTile icon={labelIcon(label)} tone={unplaced ? 'neutral' : 'brand'} size={44} />
        <Stack flex gap="xxs">
          <Row wrap>
            <Text variant="subheading" style={styles.label}>
              {label}
            </Text>
            {active && (
              <Badge
                size="sm"
                tone="brand"
                icon="checkmark-circle"
                title={t('addresses.list.active')}
              />
            )}
          </Row>
          <Text variant="caption" tone="secondary">
            {addressLine(address).replace(' · ', '\n')}
          </Text>
          {warning && (
            <Text variant="captionStrong" tone="warning">
              {warning}
            </Text>
          )}
        </Stack>
      </Touchable>
      <Stack gap="none">
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t('addresses.list.edit', { label })}
          onPress={onEdit}
        />
        <IconButton
          variant="plain"
          icon="trash-outline"
          tone="danger"
          label={t('addresses.list.delete', { label })}
          onPress={onDelete}
        />
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    paddingVertical: space.xxs,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    borderLeftWidth: 4,
    borderLeftColor: colors.card,
  },
  active: { borderLeftColor: colors.brand },
  choice: { flex: 1, flexDirection: 'row', gap: space.sm, paddingVertical: space.sm },
  label: { flexShrink: 1 },
}));
