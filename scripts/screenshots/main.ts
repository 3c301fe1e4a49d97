import { execFileSync } from 'node:child_process';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from 'playwright-core';
import { startWorker } from '../../apps/server/src/jobs/worker.ts';
import { startTestServer } from '../../apps/server/test/test-server.ts';
import { writeContactSheet } from './contact-sheet.ts';
import { writeReadmePicture } from './readme-picture.ts';
import { createScenario, type Scenario } from './scenario.ts';

const PREVIEW_DIRECTORY = 'apps/mobile/dev/preview';
const DEFAULT_SIZE = '390x844';
const SCREENSHOTS_PER_SHEET = 12;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { size: { type: 'string', default: DEFAULT_SIZE }, 'skip-export': { type: 'boolean' } },
});
const [width, height] = options.size.split('x').map(Number);
if (!width || !height) {
  throw new Error(`--size ${options.size} is not WIDTHxHEIGHT`);
}
const viewport = { width, height };
const outputDirectory = join('screenshots', options.size);

async function runScenario(browser: Browser, scenarioName: string): Promise<void> {
  const scenarioModule: { captureScreens: (scenario: Scenario) => Promise<void> } = await import(
    `./scenarios/${scenarioName}.ts`
  );
  const server = await startTestServer();
  const worker = await startWorker(server.dependencies);
  const screenshots: Buffer[] = [];
  const scenario = createScenario(server, {
    browser,
    viewport,
    serverUrl: server.url,
    bundleDirectory: join(PREVIEW_DIRECTORY, 'dist'),
    async saveScreenshot(name, colorScheme, png) {
      screenshots.push(png);
      await writeFile(join(outputDirectory, `${name}-${colorScheme}.png`), png);
    },
  });

  try {
    await scenarioModule.captureScreens(scenario);
  } catch (error) {
    const path = join(outputDirectory, `${scenarioName}-failure.png`);
    await browser.contexts().at(-1)?.pages()[0]?.screenshot({ path });
    console.error(`Scenario ${scenarioName} failed. Its last screen is ${path}.`, error);
    process.exitCode = 1;
  }
  await Promise.all(browser.contexts().map((context) => context.close()));
  await worker.stop();
  await server.close();

  for (let sheetNumber = 1; screenshots.length > 1; sheetNumber++) {
    const path = join(outputDirectory, 'sheets', `${scenarioName}-${sheetNumber}.png`);
    await writeContactSheet(screenshots.splice(0, SCREENSHOTS_PER_SHEET), viewport.width, path);
    console.log(path);
  }
}

if (!options['skip-export']) {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
await mkdir(join(outputDirectory, 'sheets'), { recursive: true });
const scenarioFileNames = await readdir(new URL('scenarios', import.meta.url));
const scenarioNames =
  positionals.length > 0 ? positionals : scenarioFileNames.map((name) => basename(name, '.ts'));

const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
});
for (const scenarioName of scenarioNames) {
  await runScenario(browser, scenarioName);
}
await browser.close();
if (positionals.length === 0 && options.size === DEFAULT_SIZE) {
  await writeReadmePicture(outputDirectory);
}
