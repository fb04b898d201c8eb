import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
} from 'kysely';

// Names are camelCase here and snake_case in PostgreSQL. Kysely's plugin would copy each query's
// whole tree to rename them, so it maps only results, and the compiler renames as it writes.

class CamelCaseResults extends CamelCasePlugin {
  override transformQuery = ({ node }: PluginTransformQueryArgs) => node;
  nameInSql = (name: string) => this.snakeCase(name);

  /** Takes the rows out of pg's array, which would keep them until the next full garbage collection. */
  override transformResult({ queryId, result }: PluginTransformResultArgs) {
    return super.transformResult({ queryId, result: { ...result, rows: result.rows.splice(0) } });
  }
}

export const camelCaseResults = new CamelCaseResults({ maintainNestedObjectKeys: true });

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string) {
    return super.sanitizeIdentifier(camelCaseResults.nameInSql(name));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler = () => new SnakeCaseCompiler();
}
