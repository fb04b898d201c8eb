import { limits } from '@partiu/contract';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormPriceField, FormTextField } from '../../form';
import { Button, IconButton, Panel, Row } from '../../ui';
import type { EventForm } from './useEventForm';

export function TierFields({ form: { control } }: { form: EventForm }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'priceTiers' });

  return (
    <Panel padded title={t('events.page.prices')} hint={t('events.editor.pricesHint')}>
      {fields.map(({ id }, index) => {
        const position = index + 1;
        return (
          <Row key={id} wrap align="flex-start">
            <FormTextField
              control={control}
              name={`priceTiers.${index}.label`}
              label={t('events.editor.tierLabel', { position })}
              placeholder={t('events.editor.tierExample')}
              style={styles.label}
              trailing={
                <IconButton
                  variant="plain"
                  icon="trash-outline"
                  tone="quiet"
                  label={t('events.editor.removeTier', { position })}
                  onPress={() => remove(index)}
                />
              }
            />
            <FormPriceField
              control={control}
              name={`priceTiers.${index}.priceCents`}
              label={t('events.editor.tierPrice', { position })}
              style={styles.price}
            />
          </Row>
        );
      })}
      {fields.length < limits.priceTiers && (
        <Button
          variant="secondary"
          icon="add"
          title={t('events.editor.addTier')}
          onPress={() => append({ label: '', priceCents: NaN })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 4, flexBasis: 170 },
  price: { flexGrow: 1, flexBasis: 108 },
});
