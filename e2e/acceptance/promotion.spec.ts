import { expect } from '@playwright/test';
import { callApi, createOrgWithMembers } from '../support/api';
import {
  chooseFiles,
  fillField,
  locateText,
  pressButton,
  pressRow,
  selectTab,
  test,
} from '../support/app';

const MARKUP = '"></title></textarea><b>bold</b><img src=x>&amp;';

async function createWebsite(changes) {
  const { org, admin } = await createOrgWithMembers([]);
  const { url } = await callApi(admin, 'PATCH', `${org.path}/website`, changes);
  return { org, admin, url };
}

async function submitPost(visitorPage, authorName, text) {
  await fillField(visitorPage, 'Your name', authorName);
  await fillField(visitorPage, 'Your message', text);
  await pressButton(visitorPage, 'Post');
}

test('check 11: a site is not available until it is published, and previews before that', async ({
  launchApp,
  page: visitorPage,
}) => {
  const { admin, url } = await createWebsite({});
  const page = await launchApp(admin);
  await selectTab(page, 'Management');
  await pressRow(page, 'Promotion');
  await pressRow(page, 'Add a section');
  await fillField(page, 'Section title', 'Our bread');
  await fillField(page, 'Text', 'Baked **every** morning');
  await pressButton(page, 'Insert image');
  await chooseFiles(page, 'Choose photos', 'assets/images/icon.png');
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue(/\/files\//);
  await pressButton(page, 'Save');
  await expect(locateText(page, 'Our bread')).toBeVisible();

  await pressButton(page, 'Preview');
  const previewImage = page.frameLocator('iframe').locator('main img');
  await previewImage.scrollIntoViewIfNeeded();
  await expect(previewImage).not.toHaveJSProperty('naturalWidth', 0);
  await visitorPage.goto(url);
  await expect(visitorPage.getByRole('heading')).toHaveText('This site is not available');

  await pressButton(page, 'Back');
  await page.getByRole('switch', { name: 'Publish site' }).click();
  await expect(locateText(page, 'Your site is live')).toBeVisible();

  await visitorPage.reload();
  const section = visitorPage.getByRole('region', { name: 'Our bread' });
  await expect(section).toContainText('Baked every morning');
  await expect(section.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a visitor’s post reaches the admin live, who hides it while offline', async ({
  launchApp,
  page: visitorPage,
}) => {
  const { org, admin, url } = await createWebsite({ published: true });
  const page = await launchApp(admin, { link: `${org.path}/community-posts` });
  await expect(locateText(page, 'No posts yet')).toBeVisible();

  await visitorPage.goto(url);
  await submitPost(visitorPage, 'Vera', 'Are you open on Sundays?');
  await expect(visitorPage.getByRole('article')).toContainText('Are you open on Sundays?');
  await expect(locateText(page, 'Are you open on Sundays?')).toBeVisible();

  await page.context().setOffline(true);
  await pressButton(page, 'Hide');
  await expect(locateText(page, 'Pending')).toBeVisible();
  await page.context().setOffline(false);
  await expect(locateText(page, 'Pending')).toBeHidden();

  await visitorPage.reload();
  await expect(visitorPage.getByRole('article')).toHaveCount(0);
});

test('markup in any site or board field shows as text', async ({ page }) => {
  const { url } = await createWebsite({
    title: MARKUP,
    intro: MARKUP,
    sections: [{ heading: MARKUP, bodyMarkdown: '<b>bold</b><img src=x>' }],
    published: true,
  });
  await page.goto(url);

  await submitPost(page, MARKUP.repeat(5), MARKUP);
  await expect(page.getByLabel('Your name')).toHaveValue(MARKUP.repeat(5));
  await expect(page.getByLabel('Your message')).toHaveValue(MARKUP);
  await expect(page.getByRole('alert')).toBeVisible();
  await submitPost(page, MARKUP, MARKUP);
  await expect(locateText(page.getByRole('article'), MARKUP)).toHaveCount(2);
  await page.goto(url);

  await expect(page).toHaveTitle(MARKUP);
  await expect(page.locator('meta[property="og:description"]')).toHaveAttribute('content', MARKUP);
  await expect(page.getByRole('heading')).toHaveText([MARKUP, MARKUP, 'Community']);
  await expect(locateText(page, '<b>bold</b><img src=x>')).toBeVisible();
  await expect(page.locator('b, img, script')).toHaveCount(0);
});
