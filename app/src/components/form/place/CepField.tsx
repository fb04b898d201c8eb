import { maskCep } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '../../../utils/theme';
import { Icon, Notice, Stack, TextField, type TextFieldProps, useTheme } from '../../ui';
import { useCepLookup, type FoundCep } from './useCepLookup';

interface Props extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (masked: string) => void;
  /** Null for a CEP that is not known. */
  onAnswer: (found: FoundCep | null) => void;
  unknownMessage: string;
}

export function CepField({ value, onChangeText, onAnswer, unknownMessage, hint, ...input }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { lookUp, status } = useCepLookup(onAnswer);

  function change(typed: string) {
    const masked = maskCep(typed);
    if (masked === maskCep(value)) return;
    onChangeText(masked);
    void lookUp(masked);
  }

  return (
    <Stack gap="xs">
      <TextField
        label={t('addresses.fields.cep')}
        icon="mail-outline"
        placeholder="00000-000"
        inputMode="numeric"
        autoComplete="postal-code"
        hint={status === 'idle' ? hint : undefined}
        {...input}
        value={maskCep(value)}
        onChangeText={change}
        trailing={
          <View style={styles.status}>
            {status === 'searching' && (
              <ActivityIndicator aria-label={t('addresses.cep.searching')} color={colors.brand} />
            )}
            {status === 'found' && <Icon name="checkmark-circle" size={22} tone="success" />}
          </View>
        }
      />
      <View aria-live="polite" style={status !== 'unknown' && status !== 'failed' && styles.silent}>
        {status === 'unknown' && <Notice tone="warning" message={unknownMessage} />}
        {status === 'failed' && (
          <Notice
            tone="warning"
            message={t('addresses.cep.failed')}
            action={{ title: t('common.retry'), onPress: () => void lookUp(value) }}
          />
        )}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  status: { paddingRight: space.xs },
  silent: { position: 'absolute' },
});
