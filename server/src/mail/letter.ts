import { palette, type Language } from '@partiu/contract';
import Mustache from 'mustache';
import type { Settings } from '../settings';
import { readTemplate } from '../serverPath';
import type { Mail } from './mailer';

export interface Letter extends Pick<Mail, 'to' | 'attachments'> {
  language: Language;
  title: string;
  body: string;
  /** Shown large, to be typed into the app. */
  code?: string;
  /** The path in the app that the button opens. */
  link?: string;
  footnote?: string;
}

const layout = readTemplate('mail');
const openLabel: Record<Language, string> = { 'pt-BR': 'Abrir no Partiu', en: 'Open in Partiu' };

export function renderLetter(letter: Letter, { publicUrl, operator }: Settings): Mail {
  // Mail programs drop partiu:// links, so the button goes through our own page.
  const action = letter.link && {
    label: openLabel[letter.language],
    url: `${publicUrl}/open/${letter.link}`,
  };
  const paragraphs = [
    letter.title,
    letter.body,
    letter.code,
    action && `${action.label}: ${action.url}`,
    letter.footnote,
  ];
  return {
    to: letter.to,
    subject: letter.title,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: Mustache.render(layout, {
      ...letter,
      action,
      publicUrl,
      operator,
      colour: palette.light,
    }),
    attachments: letter.attachments,
  };
}
