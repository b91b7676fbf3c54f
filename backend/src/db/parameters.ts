import { sql } from 'kysely';

type ScalarType = 'integer' | 'pg_snapshot' | 'text' | 'uuid';

/**
 * Passes a parameter through a subquery. With its value hidden from the planner, PostgreSQL settles on one
 * generic plan and does not plan a prepared statement again on every call.
 */
export function hideParameter(value: unknown, type: ScalarType | `${ScalarType}[]`) {
  return sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;
}
