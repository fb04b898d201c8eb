import { parseCoordinates, type Position } from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui';

export function PastedCoordinates({ onRead }: { onRead: (position: Position) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const unreadable = text.trim() !== '' && !parseCoordinates(text);

  function change(pasted: string) {
    setText(pasted);
    const position = parseCoordinates(pasted);
    if (position) onRead(position);
  }

  return (
    <TextField
      label={t('addresses.paste.label')}
      placeholder="-23.5614, -46.6559"
      hint={t('addresses.paste.hint')}
      error={
        unreadable
          ? t(text.includes('://') ? 'addresses.paste.shortLink' : 'addresses.paste.unreadable')
          : undefined
      }
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      value={text}
      onChangeText={change}
    />
  );
}
