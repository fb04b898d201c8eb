import type { EventDetail } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteSheet } from '../location/RouteSheet';
import { Avatar, Button, Panel, PanelRow, Text } from '../ui';
import { entryPrice } from './eventText';

export function EventDetails({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const [routing, setRouting] = useState(false);
  const { description, lineup, priceTiers, address } = event;
  const [street = address, ...area] = address.split(' · ');

  return (
    <>
      {!!description && <Text tone="secondary">{description}</Text>}
      {lineup.length > 0 && (
        <Panel title={t('events.page.lineup')}>
          {lineup.map((act, index) => (
            <PanelRow key={index} title={act} leading={<Avatar name={act} size={36} />} />
          ))}
        </Panel>
      )}
      {priceTiers.length > 0 && (
        <Panel title={t('events.page.prices')} hint={t('events.page.pricesHint')}>
          {priceTiers.map(({ label, priceCents }, index) => (
            <PanelRow key={index} title={label} value={entryPrice(priceCents)} />
          ))}
        </Panel>
      )}
      <Panel
        title={t('events.page.where')}
        hint={event.hasOwnAddress ? t('events.page.elsewhere') : undefined}
      >
        <PanelRow
          title={street}
          subtitle={area.join(' · ')}
          trailing={
            <Button
              variant="secondary"
              size="sm"
              icon="navigate"
              title={t('events.page.route')}
              onPress={() => setRouting(true)}
            />
          }
        />
      </Panel>
      <RouteSheet open={routing} onClose={() => setRouting(false)} to={event} address={address} />
    </>
  );
}
