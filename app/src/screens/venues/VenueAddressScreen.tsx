import { endpoints, type Venue } from '@partiu/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form';
import { PlaceFields } from '../../components/form/place/PlaceFields';
import { placeSchema } from '../../components/form/place/placeValues';
import { Panel, PanelRow } from '../../components/ui';
import { useVenueForm } from '../../components/venues/useVenueForm';
import { VenueLoader } from '../../components/venues/VenueLoader';
import { zoneChoices } from '../../components/venues/zoneChoices';

const schema = endpoints.createVenue.input
  .pick({ cep: true, precision: true, timeZone: true })
  .extend(placeSchema.shape);

export function VenueAddressScreen() {
  const { t } = useTranslation();
  return (
    <VenueLoader title={t('venues.address.title')}>
      {(venue) => <AddressForm venue={venue} />}
    </VenueLoader>
  );
}

function AddressForm({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  // A zone left as it was is not sent, so that the server can follow a move.
  const form = useVenueForm(schema, venue, ({ timeZone, ...place }) =>
    timeZone === venue.timeZone ? place : { ...place, timeZone },
  );
  const { value: zone, onChange: setZone } = useController({
    control: form.control,
    name: 'timeZone',
  }).field;

  return (
    <FormScreen title={t('venues.address.title')} form={form}>
      <PlaceFields form={form} kind="door" />
      <Panel title={t('venues.address.zone')} hint={t('venues.address.zoneHint')}>
        {zoneChoices(venue.timeZone).map(({ id, name, offset }) => (
          <PanelRow
            key={id}
            title={t(`venues.zones.${name}`)}
            subtitle={offset}
            selected={id === zone}
            onPress={() => setZone(id)}
          />
        ))}
      </Panel>
    </FormScreen>
  );
}
