import { CamelCasePlugin, PostgresQueryCompiler } from 'kysely';

// Names are camelCase here and snake_case in PostgreSQL. Kysely's plugin would copy each query's
// whole tree and each row to rename them, so it only lends its spelling.
class Spelling extends CamelCasePlugin {
  nameInSql = (name: string) => this.snakeCase(name);
  nameInCode = (name: string) => this.camelCase(name);
}

const spelling = new Spelling();
export const { nameInCode } = spelling;

export class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string) {
    return super.sanitizeIdentifier(spelling.nameInSql(name));
  }
}
