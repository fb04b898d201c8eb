import { field } from '@partiu/contract';
import { Argument, InvalidArgumentError } from 'commander';

export const idArgument = (thing: string) =>
  new Argument('<id>', `the ${thing}'s id`).argParser((value) => {
    if (!field.id.safeParse(value).success) throw new InvalidArgumentError('That is not an id.');
    return value;
  });

/** The query's row, or a sentence for the operator. */
export async function requireFound<T>(
  thing: string,
  query: { executeTakeFirst(): Promise<T | undefined> },
): Promise<T> {
  const row = await query.executeTakeFirst();
  if (!row) throw new Error(`There is no such ${thing}.`);
  return row;
}
