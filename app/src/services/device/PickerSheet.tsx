import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '.';
import { Button, Sheet } from '../../components/ui';

interface Props extends DateTimePickerProps {
  children: (draft: string, setDraft: (value: string) => void) => ReactNode;
}

/** The frame for a picker that has no dialog of its own. */
export function PickerSheet({ title, value, minDate, maxDate, onPick, onClose, children }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  const inRange = draft !== '' && draft >= (minDate ?? draft) && draft <= (maxDate ?? draft);
  return (
    <Sheet open dragsByHandleOnly title={title} onClose={onClose}>
      {children(draft, setDraft)}
      <Button
        size="lg"
        title={t('common.done')}
        disabled={!inRange}
        onPress={() => {
          onClose();
          onPick(draft);
        }}
      />
    </Sheet>
  );
}
