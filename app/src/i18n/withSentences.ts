import { z } from 'zod';
import { i18n } from '.';

const isEmpty = (input: unknown) => input == null || input === '' || Number.isNaN(input);

/** What to show under a field that a schema of the contract turned down. */
function issueSentence(issue: z.core.$ZodRawIssue | z.core.$ZodIssue) {
  const { t } = i18n;
  if (isEmpty(issue.input)) return t('errors.fields.required');

  switch (issue.code) {
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return t('errors.fields.tooLong', { limit });
      return t(issue.origin === 'array' ? 'errors.fields.tooMany' : 'errors.fields.tooBig', {
        limit,
      });
    }
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return t('errors.fields.tooShort', { limit });
      return t(issue.origin === 'array' ? 'errors.fields.tooFew' : 'errors.fields.tooSmall', {
        limit,
      });
    }
    case 'invalid_format': {
      const name = (['email', 'phone', 'cep', 'state'] as const).find(
        (known) => known === issue.path?.at(-1),
      );
      return t(`errors.fields.${name ?? 'invalid'}`);
    }
    default:
      return t('errors.fields.invalid');
  }
}

/** The contract words a few issues for API clients, as lower-case fragments of English. */
const isForApiClients = (message: string) => /^[a-z]/.test(message);

/** The same check, with every issue in the person's language. A form's own sentences are kept. */
export const withSentences = <Output, Input>(schema: z.ZodType<Output, Input>) =>
  z.custom<Input>().transform(async (values, check) => {
    const result = await schema.safeParseAsync(values, { error: issueSentence, reportInput: true });
    if (result.success) return result.data;
    for (const issue of result.error.issues) {
      const message = isForApiClients(issue.message) ? issueSentence(issue) : issue.message;
      check.addIssue({ code: 'custom', path: issue.path, message });
    }
    return z.NEVER;
  });
