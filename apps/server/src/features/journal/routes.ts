import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import {
  idSchema,
  matchParamsSchema,
  NO_CONTENT_RESPONSE,
  type App,
} from '../../http/route-types.ts';
import { deleteNote } from './repository.ts';
import { journalNoteRequestSchema, journalNoteSchema } from './schemas.ts';
import { listNotes, saveNote } from './service.ts';

const SAVE_RATE_LIMIT: RateLimit = { name: 'journal_save', maxRequestCount: 60, windowSeconds: 60 };

const noteParamsSchema = z.object({ noteId: idSchema });
const notePageSchema = createPageSchema(journalNoteSchema);

export function registerJournalRoutes(app: App): void {
  app.get(
    '/v1/journal-notes',
    { schema: { querystring: pageQuerySchema, response: { 200: notePageSchema } } },
    (request) => runRequestTransaction(request, (context) => listNotes(context, request.query)),
  );

  app.get(
    '/v1/matches/:matchId/journal-notes',
    {
      schema: {
        params: matchParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: notePageSchema },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        listNotes(context, request.query, request.params.matchId),
      ),
  );

  app.put(
    '/v1/journal-notes/:noteId',
    {
      config: { rateLimit: SAVE_RATE_LIMIT },
      schema: {
        params: noteParamsSchema,
        body: journalNoteRequestSchema,
        response: { 200: journalNoteSchema },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        saveNote(context, request.params.noteId, request.body),
      ),
  );

  app.delete(
    '/v1/journal-notes/:noteId',
    { schema: { params: noteParamsSchema, response: NO_CONTENT_RESPONSE } },
    (request) =>
      runRequestTransaction(request, (context) => deleteNote(context, request.params.noteId)),
  );
}
