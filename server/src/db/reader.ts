import DataLoader from 'dataloader';
import type { CompiledQuery } from 'kysely';
import type { Pool, QueryConfig, QueryResult } from 'pg';

/**
 * Runs the API's short reads. Each connection plans a statement once, and reads that
 * arrive together share one connection's pipeline. No result is kept or shared.
 */
export function createReader(pool: Pool) {
  const names = new Map<string, string>();

  async function sendTogether(queries: readonly QueryConfig[]) {
    const client = await pool.connect();
    const results = await Promise.all(
      queries.map(query => client.query(query).catch((error: Error) => error)),
    );
    client.release(results.some(result => result instanceof Error));
    return results;
  }
  const batches = new DataLoader<QueryConfig, QueryResult>(sendTogether, {
    cache: false,
    maxBatchSize: 8,
    batchScheduleFn: setImmediate,
  });

  return ({ sql: text, parameters }: CompiledQuery) => {
    let name = names.get(text);
    if (!name) {
      name = `read${names.size}`;
      names.set(text, name);
    }
    return batches.load({ name, text, values: [...parameters] });
  };
}
