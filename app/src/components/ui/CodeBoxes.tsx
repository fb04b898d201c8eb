import { StyleSheet, TextInput, View } from 'react-native';
import { FieldNote } from './FieldNote';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './ThemeProvider';
import { useFocusRing } from './useFocusRing';

const LENGTH = 6;

const kinds = {
  digits: { unwanted: /\D/g, keyboard: { inputMode: 'numeric', autoComplete: 'one-time-code' } },
  letters: {
    unwanted: /[^A-Z0-9]/g,
    keyboard: { autoCapitalize: 'characters', autoComplete: 'off' },
  },
} as const;

interface Props {
  label: string;
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  kind?: keyof typeof kinds;
  error?: string;
  autoFocus?: boolean;
}

/** One unseen input lies over the boxes, so that paste, autofill and screen readers work as usual. */
export function CodeBoxes({
  label,
  value,
  onChange,
  onComplete,
  kind = 'digits',
  error,
  ...input
}: Props) {
  const styles = useStyles();
  const { ring, inputProps } = useFocusRing();
  const cursor = Math.min(value.length, LENGTH - 1);

  function change(text: string) {
    const typed = text.toUpperCase().replace(kinds[kind].unwanted, '');
    const pastedWhole = typed.length === value.length + LENGTH;
    const code = pastedWhole ? typed.slice(-LENGTH) : typed.slice(0, LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === LENGTH) onComplete?.(code);
  }

  return (
    <Stack gap="xs">
      <View>
        <Row aria-hidden justify="center">
          {Array.from({ length: LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index < value.length && styles.filled,
                index === cursor && ring,
                !!error && styles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          value={value}
          onChangeText={change}
          autoCorrect={false}
          caretHidden
          selectionColor="transparent"
          {...kinds[kind].keyboard}
          {...input}
          {...inputProps}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldNote error={error} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, type }) => ({
  box: {
    flex: 1,
    maxWidth: 60,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: type.lead.fontSize },
}));
