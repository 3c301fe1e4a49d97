import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { generate, PostgresDialect } from 'kysely-codegen';
import openapiTypescript, { astToString } from 'openapi-typescript';
import type { Database } from '../apps/server/src/database/database.ts';
import { startTestServer } from '../apps/server/test/test-server.ts';

const DOMAIN_TYPE_NAMES = ['AxisScores', 'Gender', 'Goal', 'PersonalValue', 'PromptAnswer'];

/** Types that PostgreSQL's catalog cannot express. pg needs a jsonb array as a JSON string. */
const COLUMN_TYPES = {
  'matches.axis_scores': 'AxisScores',
  'profile_descriptions.prompts': 'ColumnType<PromptAnswer[], string, string>',
  'profile_preferences.goals': 'Goal[]',
  'profile_preferences.seeking': 'Gender[]',
  'profile_values.top_values': 'PersonalValue[]',
  'profile_values.value_ranking': 'PersonalValue[]',
  'profiles.gender': 'Gender',
};

function generateDatabaseTypes(database: Database): Promise<string> {
  return generate({
    db: database.withoutPlugins(),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    camelCase: true,
    includePattern: 'public.*',
    outFile: null,
    customImports: Object.fromEntries(DOMAIN_TYPE_NAMES.map((name) => [name, '@overlap/domain'])),
    overrides: { columns: COLUMN_TYPES },
  });
}

async function generateFiles(): Promise<Record<string, string>> {
  const server = await startTestServer();
  try {
    const openApiDocument = `${JSON.stringify(server.app.swagger(), null, 2)}\n`;
    return {
      'apps/server/src/database/schema.generated.ts': await generateDatabaseTypes(server.database),
      'apps/server/openapi.json': openApiDocument,
      'apps/mobile/src/api/schema.generated.ts': astToString(
        await openapiTypescript(openApiDocument, { defaultNonNullable: false }),
      ),
    };
  } finally {
    await server.close();
  }
}

for (const [path, content] of Object.entries(await generateFiles())) {
  if (!process.argv.includes('--check')) {
    await writeFile(path, content);
  } else if (!existsSync(path) || (await readFile(path, 'utf8')) !== content) {
    console.error(`${path} is stale. Run: npm run generate`);
    process.exitCode = 1;
  }
}
