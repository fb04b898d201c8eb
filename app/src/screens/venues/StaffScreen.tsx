import { limits, type StaffMember } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { QueryView, usePullToRefresh } from '../../components/query';
import { Avatar, IconButton, Notice, Panel, PanelRow, Screen } from '../../components/ui';
import { InviteForm } from '../../components/venues/InviteForm';
import { useAction } from '../../hooks/useAction';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useListStaffQuery, useRemoveStaffMutation } from '../../services/api/venues';

export function StaffScreen() {
  const { t } = useTranslation();
  const query = useListStaffQuery({ id: useManagedVenue().id, limit: limits.staffPerVenue });
  const pullToRefresh = usePullToRefresh(query);
  const title = t('venues.staff.title');

  return (
    <QueryView query={query} screen={{ title }}>
      {({ items: hosts }) => (
        <Screen scroll title={title} {...pullToRefresh}>
          <Notice
            icon="people"
            title={t(hosts.length === 0 ? 'venues.staff.empty' : 'venues.staff.summary')}
            message={t('venues.staff.may')}
          />
          {hosts.length > 0 && (
            <Panel title={t('venues.staff.count', { count: hosts.length })}>
              {hosts.map((host) => (
                <HostRow key={host.id} host={host} />
              ))}
            </Panel>
          )}
          <InviteForm />
        </Screen>
      )}
    </QueryView>
  );
}

function HostRow({ host }: { host: StaffMember }) {
  const { t } = useTranslation();
  const [removeStaff] = useRemoveStaffMutation();
  const name = host.name || host.emailHint;
  const removal = useAction(() => removeStaff({ id: host.id }).unwrap(), {
    confirm: {
      title: t('venues.staff.removeQuestion', { name }),
      message: t('venues.staff.removeHint'),
      confirmTitle: t('common.remove'),
      variant: 'danger',
    },
  });

  return (
    <PanelRow
      leading={<Avatar name={host.name} size={40} />}
      title={name}
      subtitle={host.name && host.emailHint}
      trailing={
        <IconButton
          variant="plain"
          icon="trash-outline"
          tone="danger"
          label={`${t('common.remove')} ${name}`}
          loading={removal.busy}
          onPress={removal.run}
        />
      }
    />
  );
}
