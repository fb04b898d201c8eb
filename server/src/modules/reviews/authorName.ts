/** What the public sees of a reviewer: "Ana Maria Souza" is "Ana S.". */
export function authorName(displayName: string): string {
  const [first = '', ...rest] = displayName.split(' ');
  const [initial] = rest.at(-1) ?? '';
  return initial ? `${first} ${initial.toUpperCase()}.` : first;
}
