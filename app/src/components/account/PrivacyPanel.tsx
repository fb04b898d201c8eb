import type { User } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useOpenOutside } from '../../hooks/useOpenOutside';
import { useExportMeMutation } from '../../services/api/account';
import { useDevice } from '../../services/device';
import { legalPageLink } from '../../utils/outsideLinks';
import { Panel, PanelRow } from '../ui';

function ExportRow() {
  const { t } = useTranslation();
  const { shareFile } = useDevice();
  const [exportMe] = useExportMeMutation();
  const { run, busy } = useAction(async () => {
    const text = JSON.stringify(await exportMe().unwrap(), null, 2);
    await shareFile({ name: t('account.export.file'), mimeType: 'application/json', text });
  });
  return (
    <PanelRow
      icon="download"
      tone="neutral"
      title={t('account.export.title')}
      subtitle={t(busy ? 'account.export.busy' : 'account.export.hint')}
      disabled={busy}
      onPress={run}
    />
  );
}

export function PrivacyPanel({ me }: { me: User | null }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openOutside = useOpenOutside();
  return (
    <Panel title={t('account.groups.privacy')}>
      {me && !me.suspended && (
        <PanelRow
          icon="ban"
          tone="neutral"
          title={t('account.blocks.title')}
          onPress={() => navigate('BlockedAuthors')}
        />
      )}
      {me && <ExportRow />}
      <PanelRow
        icon="shield-checkmark"
        tone="neutral"
        title={t('account.privacy')}
        onPress={() => openOutside(legalPageLink('privacy'))}
      />
      <PanelRow
        icon="document-text"
        tone="neutral"
        title={t('account.terms')}
        onPress={() => openOutside(legalPageLink('terms'))}
      />
    </Panel>
  );
}
