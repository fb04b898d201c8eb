import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useManagedVenue } from '../../../hooks/useManagedVenue';
import { useVenueMode } from '../../../hooks/useVenueMode';
import { Avatar, Button, Chip, Panel, PanelRow, Sheet } from '../../ui';

/** The way to the person's other venues, to a new one, and back to the guest's side. */
export function VenueSwitcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useManagedVenue();
  const { venues, switchTo, leave } = useVenueMode();
  const [open, setOpen] = useState(false);
  const closeAnd = (act: () => void) => () => {
    setOpen(false);
    act();
  };

  return (
    <>
      <Chip
        icon="swap-horizontal"
        title={t('venues.switcher.action')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('venues.switcher.title')}>
        <Panel>
          {venues.map(({ id, name, role }) => (
            <PanelRow
              key={id}
              leading={<Avatar name={name} size={36} />}
              title={name}
              subtitle={t(`venues.roles.${role}`, { defaultValue: '' })}
              selected={id === current.id}
              onPress={closeAnd(() => switchTo(id))}
            />
          ))}
          <PanelRow
            icon="add"
            title={t('venues.switcher.add')}
            onPress={closeAnd(() => navigation.navigate('NewVenue'))}
          />
        </Panel>
        <Button
          variant="secondary"
          icon="compass"
          title={t('venues.hub.guestMode')}
          onPress={closeAnd(leave)}
        />
      </Sheet>
    </>
  );
}
