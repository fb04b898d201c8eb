import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

class Placeholder {
  constructor(readonly position: number) {}
}

/**
 * For the busiest statements, where building takes Kysely about as long as running takes
 * PostgreSQL. `build` is called once, with placeholders: it may only pass its values on.
 */
export function compileOnce<Values extends unknown[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
) {
  let template: CompiledQuery<Row> | undefined;
  const placeholders = Array.from({ length: build.length - 1 }, (_, n) => new Placeholder(n));

  return (db: Db, ...values: Values): CompiledQuery<Row> => {
    template ??= build(db, ...(placeholders as Values)).compile();
    const { sql, query, queryId, parameters } = template;
    const filled = parameters.map((each) =>
      each instanceof Placeholder ? values[each.position] : each,
    );
    return { sql, query, queryId, parameters: filled };
  };
}
