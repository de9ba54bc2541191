import { expect } from '@playwright/test';
import { SERVER_URL } from '../support/addresses';
import { callApi, createOrgWithMembers } from '../support/api';
import { fillField, locateText, pressRow } from '../support/app';
import { managementTest, test } from '../support/screenshots';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

managementTest('promotion', async ({ page, openScreen, goBack, saveScreenshot, t }) => {
  await openScreen(t('website.promotion'), 'promotion');
  await openScreen(t('website.details.title'), 'website-details');
  await fillField(page, t('website.slug.label'), 'riverside-school');
  await expect(locateText(page, t('website.errors.slug_taken'))).toBeVisible();
  await saveScreenshot(page, 'website-slug-taken');
  await fillField(page, t('website.slug.label'), 'northfield-studio');
  await goBack();

  for (const [buttonText, name] of [
    ['What we do', 'website-section'],
    [t('website.preview.title'), 'website-preview'],
    [t('common.share'), 'website-link'],
    [t('community.title'), 'community-board'],
  ]) {
    await openScreen(buttonText, name);
    await goBack();
  }

  await goBack();
  await pressRow(page, t('notifications.title'));
  await openScreen('Ravi Patel', 'community-post');
});

test('promotion in a new org', async ({ launchApp, saveScreenshot, t }) => {
  const { org, admin } = await createOrgWithMembers([], { name: 'Hilltop Bakery' });
  const page = await launchApp(admin, { link: `${org.path}/website` });
  await expect(locateText(page, t('website.sections.add'))).toBeVisible();
  await saveScreenshot(page, 'promotion-empty');
  await pressRow(page, t('community.title'));
  await saveScreenshot(page, 'community-empty');
});

test('public site', async ({ page, viewport, locale }, testInfo) => {
  const outputDirectory = testInfo.project.name.replace('-', '/');
  const { org, admin } = await createOrgWithMembers([], { name: 'Sunflower Nursery' });
  const minimalSite = await callApi(admin, 'PATCH', `${org.path}/website`, {
    accentColor: '#FFC933',
    language: locale.slice(0, 2),
    published: true,
  });
  const pathsByName = {
    home: 'northfield-studio',
    board: 'northfield-studio/board?result=unreviewed',
    minimal: minimalSite.slug,
    unavailable: 'riverside-school',
  };

  for (const [sizeName, size] of Object.entries({ phone: viewport, desktop: DESKTOP_VIEWPORT })) {
    await page.setViewportSize(size);
    for (const [name, sitePath] of Object.entries(pathsByName)) {
      await page.goto(`${SERVER_URL}/sites/${sitePath}`, { waitUntil: 'networkidle' });
      await page.screenshot({
        path: `${outputDirectory}/site-${name}-${sizeName}.png`,
        fullPage: true,
      });
    }
  }
});
