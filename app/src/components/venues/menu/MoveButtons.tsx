import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '../../ui';

interface Props {
  entry: { name: string; order: number };
  among: number;
  onMove: (order: number) => void;
}

export function MoveButtons({ entry: { name, order }, among, onMove }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <IconButton
        icon="arrow-up"
        tone="link"
        label={t('venues.menu.moveUp', { name })}
        disabled={order === 0}
        onPress={() => onMove(order - 1)}
      />
      <IconButton
        icon="arrow-down"
        tone="link"
        label={t('venues.menu.moveDown', { name })}
        disabled={order === among - 1}
        onPress={() => onMove(order + 1)}
      />
    </Row>
  );
}
