import type { EventSummary } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareLink } from '../../hooks/useShareLink';
import { IconButton, Panel, PanelRow, Sheet } from '../ui';
import { CancelEventSheet } from './CancelEventSheet';
import { useDuplicateEvent } from './useDuplicateEvent';

/** An event that is over or cancelled can only be copied. */
export function OwnerMenu({ event, isLive }: { event: EventSummary; isLive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const share = useShareLink();
  const duplicate = useDuplicateEvent(event);
  const [sheet, setSheet] = useState<'menu' | 'cancel'>();
  const close = () => setSheet(undefined);
  const { id, name } = event;

  if (!isLive)
    return (
      <IconButton
        icon="copy-outline"
        label={`${t('events.duplicate.action')}: ${name}`}
        loading={duplicate.busy}
        onPress={duplicate.run}
      />
    );
  return (
    <>
      <IconButton
        icon="create-outline"
        label={`${t('common.edit')}: ${name}`}
        onPress={() => navigation.navigate('EventEditor', { id })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={`${t('events.manage.more')}: ${name}`}
        loading={duplicate.busy}
        onPress={() => setSheet('menu')}
      />
      <Sheet open={sheet === 'menu'} onClose={close} title={name}>
        <Panel>
          <PanelRow
            icon="share-social"
            title={t('events.page.share')}
            onPress={() => void share('event', event)}
          />
          <PanelRow
            icon="copy"
            title={t('events.duplicate.action')}
            onPress={() => {
              close();
              void duplicate.run();
            }}
          />
          <PanelRow
            icon="close-circle"
            tone="danger"
            title={t('events.cancel.action')}
            onPress={() => setSheet('cancel')}
          />
        </Panel>
      </Sheet>
      <CancelEventSheet event={event} open={sheet === 'cancel'} onClose={close} />
    </>
  );
}
