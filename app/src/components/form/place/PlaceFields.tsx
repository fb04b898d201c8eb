import { parseCep } from '@partiu/contract';
import { type ReactNode, useRef, useState } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, TextField } from '../../ui';
import { FormTextField } from '..';
import { useInput } from '../useInput';
import { CepField } from './CepField';
import { CitySuggestions } from './CitySuggestions';
import type { PlaceForm, PlaceValues } from './placeValues';
import { PositionPanel } from './PositionPanel';
import type { FoundCep } from './useCepLookup';
import { usePlacePosition } from './usePlacePosition';

const FILLED_BY_CEP = ['street', 'district', 'city', 'state'] as const;
type Filled = (typeof FILLED_BY_CEP)[number];

interface Props<Values extends PlaceValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  kind: 'address' | 'door';
  autoFocus?: boolean;
  /** More fields, shown between the address and its position. */
  children?: ReactNode;
}

/** The CEP, the fields that it fills in and the position, for any form that has `PlaceValues`. */
export function PlaceFields<Values extends PlaceValues, Output>({
  kind,
  autoFocus,
  children,
  ...props
}: Props<Values, Output>) {
  // react-hook-form's types cannot say "a form with at least these fields".
  const form = props.form as unknown as PlaceForm;
  const { control } = form;
  const { t } = useTranslation();
  const cep = useInput(control, 'cep');
  const state = useInput(control, 'state');
  const [city = '', lat, lng, precision] = useWatch({
    control,
    name: ['city', 'lat', 'lng', 'precision'],
  });
  const { errors } = useFormState({ control });
  const place = usePlacePosition(form);
  const [suggesting, setSuggesting] = useState(false);
  const fromCep = useRef(new Set<Filled>());
  const inCepField = useRef(false);
  const position = lat == null || lng == null ? null : { lat, lng };

  function fill(name: Filled, value: string) {
    fromCep.current.delete(name);
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
    if (name === 'city') setSuggesting(false);
  }

  /** What a CEP leaves open stays as it was, unless an earlier CEP put it there. */
  function takeCep(found: FoundCep | null) {
    const streetAndCity = () => form.getValues(['street', 'city']).join();
    const before = streetAndCity();
    for (const name of FILLED_BY_CEP) {
      if (found?.[name] || fromCep.current.has(name)) fill(name, found?.[name] ?? '');
      if (found?.[name]) fromCep.current.add(name);
    }
    if (streetAndCity() === before) place.reworded();
    else place.moved(found && found.street === form.getValues('street') ? found : undefined);
    if (found && inCepField.current) form.setFocus(found.street ? 'number' : 'street');
  }

  function typedIn(name: Filled) {
    fromCep.current.delete(name);
    setSuggesting(name === 'city');
    if (name === 'city' || name === 'state') place.moved();
    else place.reworded();
  }

  const typing = (name: Filled) => ({
    control,
    name,
    label: t(`addresses.fields.${name}`),
    autoCapitalize: 'words' as const,
    autoCorrect: false,
    onChangeText: () => typedIn(name),
  });

  const thenOn = (name: keyof PlaceValues) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }) as const;

  return (
    <Stack gap="md">
      <CepField
        ref={cep.field.ref}
        autoFocus={autoFocus}
        value={cep.field.value ?? ''}
        error={cep.fieldState.error && t('errors.fields.cep')}
        hint={t('addresses.cep.hint')}
        unknownMessage={t('addresses.cep.unknown')}
        onChangeText={(masked) => cep.field.onChange(masked || null)}
        onFocus={() => (inCepField.current = true)}
        onBlur={() => (inCepField.current = false)}
        onAnswer={takeCep}
      />
      {/* The city comes first, so that the keyboard does not cover its suggestions. */}
      <Row stacks gap="sm" align="flex-start">
        <FormTextField {...typing('city')} {...thenOn('state')} style={styles.wide} />
        <TextField
          ref={state.field.ref}
          label={t('addresses.fields.state')}
          value={state.field.value ?? ''}
          error={state.fieldState.error && t('addresses.fields.stateExample')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={2}
          {...thenOn('street')}
          onChangeText={(text) => {
            state.field.onChange(text);
            typedIn('state');
          }}
          style={styles.narrow}
        />
      </Row>
      {suggesting && city.trim().length > 1 && (
        <CitySuggestions
          typed={city}
          cep={parseCep(cep.field.value ?? '')}
          onPick={(picked) => {
            fill('city', picked.city);
            fill('state', picked.state);
            place.moved();
            form.setFocus('street');
          }}
        />
      )}
      <FormTextField {...typing('street')} {...thenOn('number')} autoComplete="address-line1" />
      <Row stacks gap="sm" align="flex-start">
        <FormTextField
          control={control}
          name="number"
          label={t('addresses.fields.number')}
          keyboardType="numbers-and-punctuation"
          {...thenOn('district')}
          style={styles.narrow}
        />
        <FormTextField {...typing('district')} style={styles.wide} />
      </Row>
      {children}
      <PositionPanel
        kind={kind}
        position={position}
        precision={precision ?? 'device'}
        state={place.state ?? (position || (city && !suggesting) ? undefined : 'blank')}
        error={errors.lat && t('addresses.position.required')}
        onMark={place.mark}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ narrow: { flex: 1 }, wide: { flex: 2.4 } });
