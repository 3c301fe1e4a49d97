// Usage: node birthdate-round-trip.ts <databaseUrl>
// Saves the basics chapter through a server in this process and prints the stored birthdate.
import { createMember } from '../factories.ts';
import { startTestServer } from '../test-server.ts';
import { sendChapter } from './profiles.ts';

const server = await startTestServer({ databaseUrl: process.argv[2] });
const response = await sendChapter(await createMember(server), 'basics');
process.stdout.write(response.json().basics.birthdate);
await server.close();
