import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { i18n } from '../i18n';
import { useUpdateMeMutation } from '../services/api/session';
import { useMe } from './useMe';
import { useOnline } from './useOnline';
import { usePreferences } from './usePreferences';

/** Follows the setting or else the device, and has the account's mail and notifications follow too. */
export function useLanguageSync() {
  const [{ language: setting }] = usePreferences();
  const spoken = useLocales().find(
    ({ languageCode }) => languageCode === 'pt' || languageCode === 'en',
  );
  const deviceLanguage = spoken?.languageCode === 'pt' ? 'pt-BR' : 'en';
  const language = setting === 'system' ? deviceLanguage : setting;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  const me = useMe();
  const online = useOnline();
  const [updateMe] = useUpdateMeMutation();
  const accountDiffers = me !== null && !me.suspended && me.language !== language;
  useEffect(() => {
    if (online && accountDiffers) void updateMe({ language });
  }, [online, accountDiffers, language, updateMe]);
}
