import pg from 'pg';

/** Without waiting for a goodbye that a silent server would never answer. Its queries fail at once. */
export function cut(client: pg.Client): void {
  client.connection.stream.destroy();
}

/** Lends a connection outside the pool, on which connecting and each query may take `timeoutMs`. */
export async function withOwnClient(
  url: string,
  { name, timeoutMs }: { name: string; timeoutMs: number },
  use: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    application_name: name,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
  });
  // A connection that breaks also fails its next query. Unheard, its event would end the process.
  client.on('error', () => {});
  try {
    await client.connect();
    await use(client);
  } finally {
    void client.end();
    cut(client);
  }
}
