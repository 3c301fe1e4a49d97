import { Readable } from 'node:stream';
import { runSystemTransaction } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/api-error.ts';
import { getUserDirectoryKey } from '../photos/index.ts';
import type { ExportOwner } from './export-reader.ts';
import { TABLE_READERS } from './export-tables.ts';

export function getExportOwner(
  dependencies: Dependencies,
  sessionId: string,
): Promise<ExportOwner> {
  return runSystemTransaction(dependencies, ({ transaction }) =>
    transaction
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'userKey'])
      .where('sessions.id', '=', sessionId)
      .executeTakeFirstOrThrow(() => new NotFoundError('sessionId', sessionId)),
  );
}

async function* readFiles(
  { providers: { fileStorage } }: Dependencies,
  { userId }: ExportOwner,
): AsyncIterable<object> {
  const directoryKey = getUserDirectoryKey(userId);
  for (const fileKey of await fileStorage.listFileKeys(directoryKey)) {
    const content = await fileStorage.readFile(fileKey);
    if (content) {
      yield {
        path: fileKey.slice(`${directoryKey}/`.length),
        base64Content: Buffer.from(content).toString('base64'),
      };
    }
  }
}

async function* serializeExport(
  dependencies: Dependencies,
  owner: ExportOwner,
): AsyncIterable<string> {
  yield `{\n  "exportedAt": ${JSON.stringify(dependencies.clock.getCurrentTime())}`;
  for (const [sectionName, readRows] of Object.entries({ ...TABLE_READERS, files: readFiles })) {
    yield `,\n  "${sectionName}": [`;
    let separator = '';
    for await (const row of readRows(dependencies, owner)) {
      yield `${separator}\n    ${JSON.stringify(row)}`;
      separator = ',';
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}

/** Streams the member's data as JSON. Memory holds one batch of rows or one file at a time. */
export function createExportStream(dependencies: Dependencies, owner: ExportOwner): Readable {
  return Readable.from(serializeExport(dependencies, owner), { objectMode: false });
}
