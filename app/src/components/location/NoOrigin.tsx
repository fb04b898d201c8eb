import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '../../hooks/useMe';
import { useAppDispatch } from '../../store/hooks';
import { deviceChosen } from '../../store/origin';
import { Button, EmptyState } from '../ui';
import { OriginSheet } from './OriginSheet';
import { useLocate } from './useLocate';

/** What a list of nearby things shows when there is nowhere to measure from. */
export function NoOrigin() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const signedIn = useSignedIn();
  const [typingCep, setTypingCep] = useState(false);
  const locate = useLocate((position) => dispatch(deviceChosen(position)));

  return (
    <EmptyState
      icon="location"
      title={t('addresses.origin.none')}
      message={t('addresses.origin.noneHint')}
      action={{
        title: t('addresses.add'),
        icon: 'add',
        onPress: () => (signedIn ? navigation.navigate('AddressForm') : setTypingCep(true)),
      }}
    >
      <Button
        variant="ghost"
        icon="navigate"
        title={t('addresses.origin.useDevice')}
        loading={locate.busy}
        onPress={locate.run}
      />
      <OriginSheet open={typingCep} onClose={() => setTypingCep(false)} />
    </EmptyState>
  );
}
