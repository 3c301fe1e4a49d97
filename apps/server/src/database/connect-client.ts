import { Client } from 'pg';

/** Opens one connection. A failure has a one-line message, without the password. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start the database server, or correct DATABASE_URL.`,
      { cause },
    );
  }
}

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client.end();
}
