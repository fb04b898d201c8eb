import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateTimeField } from '../../form';
import { AfterMidnightNote } from '../../reservations/AfterMidnightNote';
import { Panel, Row } from '../../ui';
import type { EventForm } from './useEventForm';

export function StartFields({ form: { control }, today }: { form: EventForm; today: string }) {
  const { t } = useTranslation();
  const [date, time] = useWatch({ control, name: ['date', 'time'] });

  return (
    <Panel padded title={t('events.editor.when')} hint={t('events.editor.whenHint')}>
      <Row wrap gap="sm" align="flex-start">
        {(['date', 'time'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: 'time' }}
            render={({ field, fieldState }) => (
              <DateTimeField
                mode={name}
                label={t(`events.editor.${name}`)}
                minDate={name === 'date' ? today : undefined}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
                style={styles[name]}
              />
            )}
          />
        ))}
      </Row>
      {!!date && !!time && <AfterMidnightNote date={date} slot={time} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 150 },
  time: { flexGrow: 2, flexBasis: 130 },
});
