import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { makeStyles } from './ThemeProvider';
import { useFocusRing } from './useFocusRing';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...input }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ring, inputProps } = useFocusRing(input);
  return (
    <View style={[styles.pill, ring]}>
      <Icon name="search" tone="link" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        {...input}
        {...inputProps}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          tone="quiet"
          label={t('ui.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows, space, type }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xxs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 10,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
