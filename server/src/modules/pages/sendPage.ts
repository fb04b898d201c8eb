import { field, palette, type Language } from '@partiu/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Mustache from 'mustache';
import Negotiator from 'negotiator';
import { readTemplate } from '../../serverPath';
import type { Settings } from '../../settings';
import { pageWording } from './wording';

const layout = readTemplate('page');

/** `?lang=` when it is given, and otherwise the browser's preference. */
export function languageOf(request: FastifyRequest): Language {
  const chosen = field.language.safeParse((request.query as { lang?: unknown }).lang).data;
  return (
    chosen ??
    field.language.catch('pt-BR').parse(new Negotiator(request).language([...field.languages]))
  );
}

/** Renders a template inside the shared layout. Mustache escapes every value. */
export function sendPage(
  reply: FastifyReply,
  { publicUrl, operator }: Settings,
  content: string,
  view: { title: string },
) {
  const language = languageOf(reply.request);
  const themes = (['light', 'dark'] as const).map((scheme) => ({ scheme, ...palette[scheme] }));
  const html = Mustache.render(
    layout,
    { ...view, language, themes, publicUrl, operator, words: pageWording[language] },
    { content },
  );
  return reply.type('text/html; charset=utf-8').header('vary', 'accept-language').send(html);
}
