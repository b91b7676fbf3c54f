import { sql } from 'kysely';

/**
 * Passes an array through a subquery. With its length hidden, PostgreSQL settles on one generic plan and does
 * not plan the statement again on every call.
 */
export function selectArray(values: unknown[], type: 'integer' | 'float8' | 'text' | 'uuid') {
  return sql`(select ${values}::${sql.raw(type)}[])::${sql.raw(type)}[]`;
}
