import { i18n } from '../../i18n';

/** An account can exist before its owner has typed a name. */
export const shownName = ({ authorName }: { authorName: string }) =>
  authorName || i18n.t('account.reviews.someone');
