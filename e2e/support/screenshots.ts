import { expect } from '@playwright/test';
import { createTranslator } from '../../src/i18n/translator';
import { CONTROL_URL } from './addresses';
import { pressButton, pressRow, selectTab, test as appTest } from './app';
import { saveRecording } from './recordings';

const TRANSITION_MS = 500;
const sessionsByPage = new WeakMap();

function readNavigationState() {
  const { navigationRef } = window;
  return {
    route: navigationRef.getCurrentRoute(),
    routeNames: navigationRef.getRootState().routeNames,
  };
}

/** Adds `t`, in the variant's language, and `saveScreenshot(page, name)`. */
export const test = appTest.extend({
  async t({ locale }, provideFixture) {
    await provideFixture(createTranslator(locale.startsWith('zh') ? 'zh' : 'en').t);
  },

  async launchApp({ launchApp }, provideFixture) {
    await provideFixture(async (user, settings, configureContext) => {
      const responses = {};
      async function recordResponse(response) {
        const request = response.request();
        if (request.method() !== 'GET' || request.resourceType() !== 'xhr' || !response.ok()) {
          return;
        }
        // The body is gone when the page has closed or reloaded meanwhile.
        const body = await response.json().catch(() => undefined);
        if (body) responses[new URL(response.url()).pathname] = body;
      }

      const page = await launchApp(user, settings, (context) => {
        context.on('response', recordResponse);
        return configureContext?.(context);
      });
      sessionsByPage.set(page, { user, responses });
      return page;
    });
  },

  async saveScreenshot({ t }, provideFixture, testInfo) {
    const variant = testInfo.project.name.replace('screenshots-', '');
    await provideFixture(async (page, name, { isLoading = false } = {}) => {
      const skeletons = page.getByRole('progressbar', { name: t('common.loading') });
      await (isLoading
        ? expect(skeletons.first()).toBeVisible()
        : expect(skeletons).toHaveCount(0));
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
      if (variant !== 'light') return;
      const navigationState = await page.evaluate(readNavigationState);
      saveRecording(name, { ...sessionsByPage.get(page), ...navigationState });
    });
  },
});

/** A session of a demo account, such as `maya`, without using up its sign-in codes. */
export async function getDemoUser(person) {
  const response = await fetch(`${CONTROL_URL}/sessions?email=${person}@example.com`, {
    method: 'POST',
  });
  return response.json();
}

export const managementTest = test.extend({
  /** Maya's app on the Management tab. */
  async page({ launchApp, t }, provideFixture) {
    const page = await launchApp(await getDemoUser('maya'));
    await selectTab(page, t('common.tabs.management'));
    await provideFixture(page);
  },

  /** Presses the first button that matches `text` and saves the result as `name`. */
  async openScreen({ page, saveScreenshot }, provideFixture) {
    await provideFixture(async (text, name) => {
      await pressRow(page, text);
      await saveScreenshot(page, name);
    });
  },

  async goBack({ page, t }, provideFixture) {
    await provideFixture(() => pressButton(page, t('common.back')));
  },
});
