import { type Address, addressLine, limits } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { AddressRow } from '../../components/addresses/AddressRow';
import { useActivateAddress } from '../../components/addresses/useActivateAddress';
import { DeviceRow } from '../../components/location/DeviceRow';
import { QueryView, usePullToRefresh } from '../../components/query';
import { Button, EmptyState, Panel, Screen, useToast } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useOrigin } from '../../hooks/useOrigin';
import type { ScreenProps } from '../../navigation/types';
import { useDeleteAddressMutation, useListAddressesQuery } from '../../services/api/addresses';

function useRemoveAddress() {
  const { t } = useTranslation();
  const toast = useToast();
  const [deleteAddress] = useDeleteAddressMutation();
  return useAction(
    async (address: Address) => {
      await deleteAddress({ id: address.id }).unwrap();
      toast.success(t('addresses.list.deleted'));
    },
    {
      confirm: (address) => ({
        title: t('addresses.list.deleteQuestion', { label: address.label }),
        message: addressLine(address),
        confirmTitle: t('common.delete'),
        variant: 'danger',
      }),
    },
  );
}

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
  const { t } = useTranslation();
  const addresses = useListAddressesQuery();
  const activate = useActivateAddress();
  const remove = useRemoveAddress();
  const activeId = useMe()?.activeAddressId;
  const { origin } = useOrigin();
  const full = (addresses.data?.items.length ?? 0) >= limits.addressesPerAccount;

  return (
    <Screen
      scroll
      background="blobs"
      title={t('addresses.list.title')}
      {...usePullToRefresh(addresses)}
      footer={
        <Button
          size="lg"
          icon="add"
          title={t('addresses.add')}
          disabled={full}
          onPress={() => navigation.navigate('AddressForm')}
        />
      }
    >
      <Panel>
        <DeviceRow />
      </Panel>
      <QueryView query={addresses}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="home"
              title={t('addresses.list.empty')}
              message={t('addresses.list.emptyHint')}
            />
          ) : (
            <Panel
              title={t('addresses.list.saved')}
              hint={t(full ? 'errors.codes.LIMIT_REACHED' : 'addresses.list.hint')}
            >
              {items.map((address) => (
                <AddressRow
                  key={address.id}
                  address={address}
                  active={origin?.source === 'address' && address.id === activeId}
                  onActivate={() => void activate(address)}
                  onEdit={() => navigation.navigate('AddressForm', { id: address.id })}
                  onDelete={() => void remove.run(address)}
                />
              ))}
            </Panel>
          )
        }
      </QueryView>
    </Screen>
  );
}
