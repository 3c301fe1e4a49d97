import { join } from 'node:path';
import type { Browser, Locator, Page } from 'playwright-core';

const PRESSABLE_ROLES = [
  'button',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'link',
  'menuitem',
] as const;
const SETTLE_DELAY_MS = 500;
const MIN_EDGE_TO_EDGE_HEIGHT = 800;

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export interface PreviewOptions {
  browser: Browser;
  serverUrl: string;
  bundleDirectory: string;
  viewport: { width: number; height: number };
  saveScreenshot: (
    name: string,
    colorScheme: (typeof COLOR_SCHEMES)[number],
    png: Buffer,
  ) => Promise<void>;
}

export interface PreviewPage {
  page: Page;
  /** Presses the last visible control with this accessible name. */
  press: (label: string | RegExp) => Promise<void>;
  typeText: (label: string | RegExp, text: string) => Promise<void>;
  /** Presses a control that opens the gallery or the camera, and answers with JPEG files. */
  chooseFiles: (label: string | RegExp, files: Buffer[]) => Promise<void>;
  /** Reports a connectivity change to the app. Images still load, as from a phone's cache. */
  setOnline: (isOnline: boolean) => Promise<unknown>;
  /** Waits for `expectedText`, then saves the screen in both colour schemes. */
  capture: (name: string, expectedText: string | RegExp) => Promise<void>;
}

function findControl(page: Page, name: string | RegExp): Locator {
  return PRESSABLE_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .last();
}

/** Opens the exported preview on the API's origin, with `storedValues` in its localStorage. */
export async function openPreviewPage(
  { browser, serverUrl, bundleDirectory, viewport, saveScreenshot }: PreviewOptions,
  storedValues: Record<string, string>,
): Promise<PreviewPage> {
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    permissions: ['local-network-access'],
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
  });
  page.on('pageerror', (error) => console.error(error));
  await page.route(
    (url) => url.origin === serverUrl && !url.pathname.startsWith('/v1/'),
    (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill({
        path: join(bundleDirectory, pathname === '/' ? 'index.html' : pathname),
      });
    },
  );
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets:
      viewport.height >= MIN_EDGE_TO_EDGE_HEIGHT ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
  await page.goto(serverUrl);
  // A phone draws no focus ring.
  await page.addStyleTag({ content: '* { outline: none }' });

  return {
    page,
    press: (label) => findControl(page, label).click(),
    typeText: (name, text) => page.getByRole('textbox', { name, exact: true }).last().fill(text),
    async chooseFiles(label, files) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        findControl(page, label).click(),
      ]);
      await fileChooser.setFiles(
        files.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
      );
    },
    setOnline: (isOnline) =>
      page.evaluate(`dispatchEvent(new Event('${isOnline ? 'online' : 'offline'}'))`),
    async capture(name, expectedText) {
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      // Chromium drops the change event if the app renders meanwhile, so each switch follows a
      // screenshot, when the screen is idle.
      for (const colorScheme of COLOR_SCHEMES) {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await saveScreenshot(name, colorScheme, await page.screenshot());
        await page.emulateMedia({ colorScheme: colorScheme === 'light' ? 'dark' : 'light' });
        await page.evaluate('new Promise(requestAnimationFrame)');
      }
    },
  };
}
