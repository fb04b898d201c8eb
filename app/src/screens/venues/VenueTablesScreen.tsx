import { endpoints, limits, type Venue } from '@partiu/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form';
import { Notice, Panel, StepperRow, SwitchRow } from '../../components/ui';
import { mostSlotsInADay } from '../../components/venues/slotRange';
import { SlotsField } from '../../components/venues/SlotsField';
import { useVenueForm } from '../../components/venues/useVenueForm';
import { VenueLoader } from '../../components/venues/VenueLoader';

const SMALL_PARTY = 4;

const schema = endpoints.createVenue.input.pick({
  slots: true,
  slotCapacity: true,
  maxParty: true,
  autoApproveUpTo: true,
});

export function VenueTablesScreen() {
  const { t } = useTranslation();
  return (
    <VenueLoader title={t('venues.tables.title')}>
      {(venue) => <TablesForm venue={venue} />}
    </VenueLoader>
  );
}

function TablesForm({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const form = useVenueForm(schema, venue);
  const { control } = form;
  const slots = useController({ control, name: 'slots' }).field;
  const capacity = useController({ control, name: 'slotCapacity' }).field;
  const party = useController({ control, name: 'maxParty' }).field;
  const autoApprove = useController({ control, name: 'autoApproveUpTo' }).field;
  const offered = mostSlotsInADay(slots.value, venue.hours);

  return (
    <FormScreen title={t('venues.tables.title')} form={form}>
      <SlotsField value={slots.value} onChange={slots.onChange} />
      <Panel title={t('venues.tables.howMany')}>
        <StepperRow
          title={t('venues.tables.capacity')}
          value={capacity.value}
          onChange={capacity.onChange}
          min={1}
          max={limits.slotCapacity}
        />
        <StepperRow
          title={t('venues.tables.party')}
          value={party.value}
          onChange={party.onChange}
          min={1}
          max={limits.partySize}
        />
      </Panel>
      {offered > 0 ? (
        <Notice
          icon="calculator"
          title={t('venues.tables.total', { count: offered * capacity.value })}
          message={t('venues.tables.totalHint', {
            slots: t('venues.tables.slots', { count: offered }),
            tables: t('venues.tables.count', { count: capacity.value }),
          })}
        />
      ) : (
        <Notice tone="warning" message={t('venues.tables.noneOffered')} />
      )}
      <Panel title={t('venues.tables.approval')}>
        <SwitchRow
          title={t('venues.tables.autoApprove')}
          subtitle={t('venues.tables.autoApproveHint')}
          value={!!autoApprove.value}
          onChange={(on) => autoApprove.onChange(on ? Math.min(SMALL_PARTY, party.value) : null)}
        />
        {!!autoApprove.value && (
          <StepperRow
            title={t('venues.tables.autoApproveUpTo')}
            value={Math.min(autoApprove.value, party.value)}
            onChange={autoApprove.onChange}
            min={1}
            max={party.value}
          />
        )}
      </Panel>
    </FormScreen>
  );
}
