import type { DoorEntry } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { Icon, makeStyles, Stack, Text, Touchable } from '../ui';

export function DoorRow({ entry, onPress }: { entry: DoorEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { guestName, fullName, phone, arrived } = entry;
  const name = fullName || guestName || t('events.door.unnamed');
  const details = [!name.includes(guestName) && guestName, phone].filter(Boolean).join(' · ');

  return (
    <Touchable
      role="checkbox"
      aria-checked={arrived}
      label={details ? `${name}, ${details}` : name}
      onPress={onPress}
      style={[styles.row, arrived && styles.arrived]}
    >
      <Stack flex gap="none">
        <Text variant="subheading" tone={arrived ? 'success' : 'default'}>
          {name}
        </Text>
        {!!details && (
          <Text variant="caption" tone={arrived ? 'success' : 'secondary'}>
            {details}
          </Text>
        )}
      </Stack>
      <Icon
        name={arrived ? 'checkmark-circle' : 'ellipse-outline'}
        size={32}
        tone={arrived ? 'success' : 'quiet'}
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space, tones }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  arrived: { borderColor: tones.success.background, backgroundColor: tones.success.background },
}));
