import { addressLine } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useSignedIn } from '../../hooks/useMe';
import { useOrigin } from '../../hooks/useOrigin';
import { useListAddressesQuery } from '../../services/api/addresses';
import { useAppDispatch } from '../../store/hooks';
import { cepChosen } from '../../store/origin';
import { labelIcon } from '../addresses/labels';
import { useActivateAddress } from '../addresses/useActivateAddress';
import { CepField } from '../form/place/CepField';
import type { FoundCep } from '../form/place/useCepLookup';
import { QueryView } from '../query';
import { Button, Panel, PanelRow, Sheet, SkeletonList } from '../ui';
import { DeviceRow } from './DeviceRow';
import { useAcceptCityCentre } from './useAcceptCityCentre';

export function OriginSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('addresses.origin.title')}
      subtitle={t('addresses.origin.subtitle')}
    >
      <Panel>
        <DeviceRow onChosen={onClose} />
      </Panel>
      {signedIn ? <SavedAddresses onDone={onClose} /> : <CepWithoutAccount onDone={onClose} />}
    </Sheet>
  );
}

function SavedAddresses({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addresses = useListAddressesQuery();
  const activate = useActivateAddress(onDone);
  const { origin } = useOrigin();
  const activeId = useMe()?.activeAddressId;

  const open = (screen: 'Addresses' | 'AddressForm') => () => {
    onDone();
    navigation.navigate(screen);
  };

  return (
    <>
      <QueryView query={addresses} skeleton={<SkeletonList shape="row" count={1} />}>
        {({ items }) =>
          items.length > 0 && (
            <Panel>
              {items.map((address) => (
                <PanelRow
                  key={address.id}
                  icon={labelIcon(address.label)}
                  tone={address.lat === null ? 'neutral' : 'brand'}
                  title={address.label}
                  subtitle={addressLine(address)}
                  selected={origin?.source === 'address' && address.id === activeId}
                  onPress={() => void activate(address)}
                />
              ))}
              <PanelRow
                icon="create"
                tone="neutral"
                title={t('addresses.origin.manage')}
                onPress={open('Addresses')}
              />
            </Panel>
          )
        }
      </QueryView>
      <Button
        variant="secondary"
        icon="add"
        title={t('addresses.add')}
        onPress={open('AddressForm')}
      />
    </>
  );
}

function CepWithoutAccount({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const acceptCityCentre = useAcceptCityCentre();
  const [cep, setCep] = useState('');

  async function choose({ street, district, city, lat, lng, precision }: FoundCep) {
    if (precision === 'city' && !(await acceptCityCentre(city))) return;
    dispatch(cepChosen({ label: street || district || city, lat, lng, precision }));
    onDone();
  }

  return (
    <CepField
      value={cep}
      onChangeText={setCep}
      onAnswer={(found) => found && void choose(found)}
      hint={t('addresses.origin.cepHint')}
      unknownMessage={t('addresses.origin.cepUnknown')}
    />
  );
}
