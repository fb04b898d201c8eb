import { act, render } from '@testing-library/react-native';
import { UiProvider } from '@partiu/app/src/components/ui';
import { i18n } from '@partiu/app/src/i18n';

/** Draws one part of the app, in English, with no store or server behind it. */
export async function show(part) {
  await i18n.changeLanguage('en');
  render(<UiProvider appearance="light">{part}</UiProvider>);
  // Icons draw once their font has loaded.
  await act(async () => {});
}
