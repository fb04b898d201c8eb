import { addressLine, hasHours, type Venue } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { useOpenOutside } from '../../../hooks/useOpenOutside';
import { callLink, whatsAppLink } from '../../../utils/outsideLinks';
import { IconButton, Panel, PanelRow } from '../../ui';
import { HoursRow } from './HoursRow';

export function VenueFacts({ venue, onRoute }: { venue: Venue; onRoute: () => void }) {
  const { t } = useTranslation();
  const openOutside = useOpenOutside();
  const { phone } = venue;
  const chat = phone && whatsAppLink(phone);
  return (
    <Panel>
      {hasHours(venue.hours) && <HoursRow venue={venue} />}
      <PanelRow
        icon="location"
        title={addressLine({ ...venue, district: '', city: '', state: '' })}
        subtitle={addressLine({ ...venue, street: '', number: '' })}
        onPress={onRoute}
      />
      {!!phone && (
        <PanelRow
          icon="call"
          title={phone}
          subtitle={t('discover.venue.call')}
          onPress={() => openOutside(callLink(phone))}
          trailing={
            !!chat && (
              <IconButton
                icon="logo-whatsapp"
                tone="success"
                label="WhatsApp"
                onPress={() => openOutside(chat)}
              />
            )
          }
        />
      )}
    </Panel>
  );
}
