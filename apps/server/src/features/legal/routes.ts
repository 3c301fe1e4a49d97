import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { App } from '../../http/route-types.ts';
import { registerDeletionPageRoutes } from './deletion-routes.ts';
import { DOCUMENTS, renderDocument } from './documents.ts';
import { sendPage } from './pages.ts';

const HEADING_FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource/fraunces/files/fraunces-latin-600-normal.woff2',
);

export function registerLegalRoutes(app: App): void {
  for (const { name, title } of DOCUMENTS) {
    const documentHtml = renderDocument(name, app.dependencies.settings);
    app.get(`/${name}`, { config: { access: 'public' } }, (_request, reply) =>
      sendPage(reply, 'document', { title, documentHtml }),
    );
  }

  // A font service would learn the address of every visitor.
  const headingFont = readFileSync(HEADING_FONT_PATH);
  app.get('/fonts/heading.woff2', { config: { access: 'public' } }, (_request, reply) =>
    reply.type('font/woff2').header('cache-control', 'public, max-age=86400').send(headingFont),
  );

  app.register(registerDeletionPageRoutes);
}
