import type { Review } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useBlockAuthorMutation } from '../../services/api/account';
import { ReportSheet } from '../moderation/ReportSheet';
import { IconButton, Panel, PanelRow, Sheet, useToast } from '../ui';
import { shownName } from './shownName';

type Step = 'menu' | 'report' | 'closed';

function ReviewSheets({
  review,
  step,
  onStep,
}: {
  review: Review;
  step: Step;
  onStep: (step: Step) => void;
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const [blockAuthor] = useBlockAuthorMutation();
  const name = shownName(review);
  const close = () => onStep('closed');

  const block = useAction(
    async () => {
      await blockAuthor({ reviewId: review.id }).unwrap();
      close();
      toast.success(t('account.blocks.done'));
    },
    {
      confirm: {
        title: t('account.blocks.ask', { name }),
        message: t('account.blocks.askHint'),
        confirmTitle: t('account.blocks.confirm'),
        variant: 'danger',
      },
    },
  );

  return (
    <>
      <Sheet open={step === 'menu'} onClose={close} title={name}>
        <Panel>
          <PanelRow
            icon="flag"
            tone="warning"
            title={t('account.report.review')}
            subtitle={t('account.report.hint')}
            onPress={() => onStep('report')}
          />
          <PanelRow
            icon="ban"
            tone="danger"
            title={t('account.blocks.action', { name })}
            subtitle={t('account.blocks.actionHint')}
            disabled={block.busy}
            onPress={block.run}
          />
        </Panel>
      </Sheet>
      <ReportSheet open={step === 'report'} onClose={close} target="review" targetId={review.id} />
    </>
  );
}

/** The sheets mount at the first tap, so that a long list does not carry a form in every row. */
export function ReviewMenu({ review }: { review: Review }) {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>();
  return (
    <>
      <IconButton
        variant="plain"
        tone="secondary"
        icon="ellipsis-horizontal"
        label={t('account.reviews.options', { name: shownName(review) })}
        onPress={() => setStep('menu')}
      />
      {step && <ReviewSheets review={review} step={step} onStep={setStep} />}
    </>
  );
}
