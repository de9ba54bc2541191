import { test as baseTest, expect } from '@playwright/test';
import { SERVER_URL } from './addresses';

/**
 * `launchApp(user, settings)` opens the preview on a new simulated phone, signed in as `user` when
 * one is given. `settings` configures the fakes. An uncaught error in the page fails the test.
 */
export const test = baseTest.extend({
  /** Settings that a Playwright project applies to every launch. */
  previewSettings: [{}, { option: true }],

  async launchApp({ browser, previewSettings }, provideFixture) {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (user, settings = {}, configureContext?) => {
      const context = await browser.newContext();
      contexts.push(context);
      const credentials = user ? { userId: user.id, token: user.token } : null;
      await context.addInitScript(
        (session) => {
          if (window === window.top) localStorage['credentials/session'] ??= session;
        },
        JSON.stringify({ serverUrl: SERVER_URL, credentials }),
      );

      await configureContext?.(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(`/?${new URLSearchParams({ ...previewSettings, ...settings })}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** `name` is the whole accessible name, or a RegExp for a part of it. `scope` is a page or locator. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Presses the first button whose name contains `text`, such as a list row. */
export function pressRow(scope, text) {
  return scope.getByRole('button', { name: text }).first().click();
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}( |$)`) }).click();
}

export function fillField(scope, label, text) {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Screens under the current one stay in the page, so only visible text is matched. */
export function locateText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressAndHold(locator) {
  return locator.click({ delay: 900 });
}

export async function pickDate(page, fieldLabel, inputValue) {
  await pressButton(page, fieldLabel);
  await page.getByRole('dialog').getByTestId('date-picker').fill(inputValue);
  await page.getByRole('dialog').getByRole('button').last().click();
}

/** Presses a source in the open media sheet and chooses `files`, given as paths or buffers. */
export async function chooseFiles(page, sourceLabel, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page.getByRole('dialog'), sourceLabel);
  await (await fileChooser).setFiles(files);
}
