import type { Position } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useOpenOutside } from '../../hooks/useOpenOutside';
import { googleMapsLink, wazeLink } from '../../utils/outsideLinks';
import { Panel, PanelRow, Sheet } from '../ui';

const apps = [
  { name: 'Waze', icon: 'car-sport', link: wazeLink },
  { name: 'Google Maps', icon: 'map', link: googleMapsLink },
] as const;

interface Props {
  open: boolean;
  onClose: () => void;
  to: Position;
  address?: string;
}

export function RouteSheet({ open, onClose, to, address }: Props) {
  const { t } = useTranslation();
  const openOutside = useOpenOutside();
  return (
    <Sheet open={open} onClose={onClose} title={t('discover.route.title')} subtitle={address}>
      <Panel>
        {apps.map(({ name, icon, link }) => (
          <PanelRow
            key={name}
            title={name}
            icon={icon}
            onPress={() => {
              onClose();
              openOutside(link(to));
            }}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
