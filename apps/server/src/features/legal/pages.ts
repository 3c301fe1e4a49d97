import { readFileSync } from 'node:fs';
import type { FastifyReply } from 'fastify';
import Handlebars from 'handlebars';
import { DOCUMENTS, getPlaceholderValues } from './documents.ts';

function readTemplateFile(fileName: string): string {
  return readFileSync(new URL(`templates/${fileName}`, import.meta.url), 'utf8');
}

const STYLES = readTemplateFile('page.css');
const renderLayout = Handlebars.compile(readTemplateFile('layout.hbs'));
const TEMPLATES = {
  document: Handlebars.compile('{{{documentHtml}}}'),
  deletionIdentifier: Handlebars.compile(readTemplateFile('deletion-identifier.hbs')),
  deletionCode: Handlebars.compile(readTemplateFile('deletion-code.hbs')),
  deletionResult: Handlebars.compile(readTemplateFile('deletion-result.hbs')),
};

interface PageValues {
  title: string;
  documentHtml?: string;
  identifier?: string;
  errorMessage?: string;
}

export function sendPage(
  reply: FastifyReply,
  templateName: keyof typeof TEMPLATES,
  pageValues: PageValues,
): FastifyReply {
  const values = { ...getPlaceholderValues(reply.server.dependencies.settings), ...pageValues };
  const html = renderLayout({
    ...values,
    documents: DOCUMENTS,
    styleHtml: `<style>${STYLES}</style>`,
    contentHtml: TEMPLATES[templateName](values),
  });
  // Prettier removes a doctype from a Handlebars file.
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>\n${html}`);
}
