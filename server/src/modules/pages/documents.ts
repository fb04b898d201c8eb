import type { FastifyInstance } from 'fastify';
import type { Services } from '../../context';
import { readTemplate } from '../../serverPath';
import { languageOf, sendPage } from './sendPage';
import { pageWording } from './wording';

const translated = (name: string) => ({
  'pt-BR': readTemplate(`${name}.pt-BR`),
  en: readTemplate(`${name}.en`),
});
const deletionForm = readTemplate('deleteAccount');

const documents = [
  ['/privacy', 'privacy', translated('privacy')],
  ['/terms', 'terms', translated('terms')],
  ['/delete-account', 'deleteAccount', { 'pt-BR': deletionForm, en: deletionForm }],
] as const;

/** The pages that the app stores ask for. */
export function serveDocuments(http: FastifyInstance, { settings }: Services): void {
  for (const [path, name, templates] of documents) {
    http.get(path, { schema: { hide: true } }, (request, reply) => {
      const language = languageOf(request);
      return sendPage(reply, settings, templates[language], { title: pageWording[language][name] });
    });
  }
}
