import { endpoints, limits, reportReasons, type ReportTarget } from '@partiu/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateReportMutation } from '../../services/api/account';
import { FormTextField, SubmitButton, useSubmitForm } from '../form';
import { Chip, ChipField, Sheet, useToast } from '../ui';

const schema = endpoints.createReport.input.pick({ reason: true, details: true });
const blank = { reason: undefined, details: '' };

interface Props {
  open: boolean;
  onClose: () => void;
  target: ReportTarget;
  targetId: string;
}

/** What was typed is still there when the sheet is closed and opened again. */
export function ReportSheet({ open, onClose, target, targetId }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const [createReport] = useCreateReportMutation();
  const form = useSubmitForm({
    schema,
    defaultValues: blank,
    askBeforeLeaving: false,
    send: (values) => createReport({ target, targetId, ...values }).unwrap(),
    onSaved() {
      form.reset(blank);
      onClose();
      toast.success(t('account.report.done'));
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t(`account.report.${target}`)}
      subtitle={t('account.report.hint')}
    >
      <ChipField
        label={t('account.report.reason')}
        error={fieldState.error && t('account.report.noReason')}
      >
        {reportReasons.map((reason) => (
          <Chip
            key={reason}
            title={t(`account.report.reasons.${reason}`)}
            selected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ChipField>
      <FormTextField
        multiline
        control={form.control}
        name="details"
        label={t('account.report.details')}
        limit={limits.comment}
      />
      <SubmitButton form={form} icon="flag" title={t('account.report.send')} />
    </Sheet>
  );
}
