import { sql, type Compilable, type CompiledQuery, type Expression, type Kysely } from 'kysely';
import type { DB } from './types.generated';

/** Stands for `values[name]` among a compiled query's parameters. */
class Placeholder {
  constructor(readonly name: string) {}
}

export type GetParameter<Values> = <Name extends keyof Values & string>(
  name: Name,
) => Expression<Values[Name]>;

/**
 * Builds and compiles a query on first use, and returns the function that runs it. Kysely otherwise does both on
 * every call, which is a third of the CPU time of a large query. Use it only where a profile shows that cost.
 * `buildQuery` must take every value that varies from `getParameter`.
 */
export function precompileQuery<Values extends Record<string, unknown>, Row>(
  buildQuery: (db: Kysely<DB>, getParameter: GetParameter<Values>) => Compilable<Row>,
): (db: Kysely<DB>, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= buildQuery(db, (name) => sql`${new Placeholder(name)}`).compile();
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? values[value.name] : value,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
