import { i18n } from '.';
import { asFailure } from '../services/api';

/** What to tell a person about a failed call. A code from a newer server gets the general sentence. */
export const failureSentence = (error: unknown) =>
  i18n.t([`errors.codes.${asFailure(error).code}`, 'errors.codes.UNKNOWN']);
