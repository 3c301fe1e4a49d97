import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEVELOPMENT_SETTINGS } from '../../../dev/settings.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { renderDocument } from './documents.ts';

const server = await setUpTestServer({
  settings: { operatorName: '*Ash* & <Oak>', supportEmail: 'help_desk@example.org' },
});
const rootDirectory = await mkdtemp(join(tmpdir(), 'overlap-legal-'));
afterAll(() => rm(rootDirectory, { recursive: true }));

/** Returns settings whose `legalDocumentDirectory` holds one file. */
async function writeOperatorFile(fileName: string, content: string | Buffer) {
  const legalDocumentDirectory = await mkdtemp(join(rootDirectory, 'documents-'));
  await writeFile(join(legalDocumentDirectory, fileName), content);
  return { ...DEVELOPMENT_SETTINGS, legalDocumentDirectory };
}

test.each(['/terms', '/privacy', '/child-safety', '/support'])(
  '%s names the operator and the support address as text',
  async (path) => {
    const { body } = await server.anonymous.get(path);

    const content = body.slice(body.indexOf('<main>'), body.indexOf('</main>'));
    expect(content).toContain('*Ash* &amp; &lt;Oak&gt;');
    expect(content).toContain('<a href="mailto:help_desk@example.org">help_desk@example.org</a>');
  },
);

test("the operator's file replaces the bundled document", async () => {
  const settings = await writeOperatorFile('terms.md', '# Rules of {{ operatorName }}');

  expect(renderDocument('terms', settings)).toBe('<h1>Rules of Example Operator</h1>\n');
});

test('a document without an operator file stays the bundled one', async () => {
  const settings = await writeOperatorFile('terms.md', '# Rules');

  expect(renderDocument('privacy', settings)).toContain('<h1>Privacy Policy</h1>');
});

test('a byte order mark and CRLF line endings change nothing', async () => {
  const settings = await writeOperatorFile('terms.md', '\uFEFF# Règles\r\n\r\nBe kind.\r\n');

  expect(renderDocument('terms', settings)).toBe('<h1>Règles</h1>\n<p>Be kind.</p>\n');
});

test('a no-break space after a heading marker still makes a heading', async () => {
  const settings = await writeOperatorFile('terms.md', '#\u00A0Rules');

  expect(renderDocument('terms', settings)).toBe('<h1>Rules</h1>\n');
});

test('HTML in a document stays text', async () => {
  const settings = await writeOperatorFile('terms.md', '<b>Rules</b>');

  expect(renderDocument('terms', settings)).toBe('<p>&lt;b&gt;Rules&lt;/b&gt;</p>\n');
});

test.each([
  ['a misnamed file', 'terms.md.txt', '# Rules', /holds terms\.md\.txt, expected only/],
  ['an empty file', 'terms.md', '\n', /terms\.md must hold Markdown text/],
  ['a Latin-1 file', 'terms.md', Buffer.from('Règles', 'latin1'), /terms\.md .* UTF-8/],
  ['an unknown placeholder', 'terms.md', '{{company}}', /has placeholder company/],
])('%s is refused with its cause', async (_description, fileName, content, expectedMessage) => {
  const settings = await writeOperatorFile(fileName, content);

  expect(() => renderDocument('terms', settings)).toThrow(expectedMessage);
});
