import type { Answer, endpoints } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/query';
import { shownName } from '../../components/reviews/shownName';
import { Button, Card, EmptyState, Row, Screen, Stack, Text, useToast } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useListBlocksInfiniteQuery, useUnblockAuthorMutation } from '../../services/api/account';
import { formatDate } from '../../utils/format';

type Block = Answer<typeof endpoints.blockAuthor>;

function BlockRow({ block }: { block: Block }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [unblockAuthor] = useUnblockAuthorMutation();
  const name = shownName(block);
  const unblock = useAction(async () => {
    await unblockAuthor({ id: block.id }).unwrap();
    toast.success(t('account.blocks.undone'));
  });
  return (
    <Card>
      <Row justify="space-between">
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" tone="secondary">
            {t('account.blocks.since', { date: formatDate(block.createdAt, 'withYear') })}
          </Text>
        </Stack>
        <Button
          size="sm"
          variant="secondary"
          title={t('account.blocks.undo')}
          label={t('account.blocks.undoFor', { name })}
          loading={unblock.busy}
          onPress={unblock.run}
        />
      </Row>
    </Card>
  );
}

export function BlockedAuthorsScreen() {
  const { t } = useTranslation();
  const query = useListBlocksInfiniteQuery();
  return (
    <Screen title={t('account.blocks.title')}>
      <PagedList<Block>
        query={query}
        renderItem={({ item }) => <BlockRow key={item.id} block={item} />}
        empty={
          <EmptyState
            icon="people"
            title={t('account.blocks.empty')}
            message={t('account.blocks.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
