import { foldText } from '@partiu/contract';

interface Named {
  fullName: string | null;
  guestName: string;
}

export const searchWords = (typed: string) => foldText(typed).split(' ').filter(Boolean);

/** Both of a guest's names, in the form that `searchWords` gives. */
export const searchableName = ({ fullName, guestName }: Named) =>
  foldText(`${fullName ?? ''} ${guestName}`);
