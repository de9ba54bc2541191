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

const PHOTO_PATH = 'assets/images/icon.png';

test('a post, its photo, a like and a comment made offline reach the server', async ({
  launchApp,
}) => {
  const { org, admin, members } = await createOrgWithMembers();
  const page = await launchApp(admin);
  await selectTab(page, 'Circles');
  await expect(locateText(page, 'No posts yet')).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, 'New post');
  await fillField(page, 'Your post', 'At the summit');
  await pressButton(page, 'Add to Photos');
  await chooseFiles(page, 'Choose photos', PHOTO_PATH);
  await expect(page.getByRole('button', { name: /^Remove / })).toBeVisible();
  await pressButton(page, 'Post');
  await pressButton(page, 'Like');
  await pressButton(page, 'Comment');
  await fillField(page, 'Add a comment', 'No signal up here');
  await pressButton(page, 'Send');
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await callApi(members[0], 'GET', `${org.path}/circle-posts`)).items)
    .toMatchObject([
      {
        text: 'At the summit',
        imageUrls: [expect.any(String)],
        likeIds: [admin.id],
        recentComments: [{ text: 'No signal up here' }],
      },
    ]);
});

test('a member reads a published article with its inserted image', async ({ launchApp }) => {
  const { admin, members } = await createOrgWithMembers();
  const page = await launchApp(admin);
  await selectTab(page, 'News');
  await expect(locateText(page, 'No news yet')).toBeVisible();
  await pressButton(page, 'New article');
  await fillField(page, 'Title', 'Our new logo');
  await fillField(page, 'Text', 'Here it is');
  await pressButton(page, 'Heading');
  await pressButton(page, 'Insert image');
  await chooseFiles(page, 'Choose photos', PHOTO_PATH);
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue(/\/files\//);

  await pressButton(page, 'Publish');

  const readerPage = await launchApp(members[0]);
  await selectTab(readerPage, 'News');
  const imageResponse = readerPage.waitForResponse(/\/files\//);
  await pressRow(readerPage, 'Our new logo');
  await expect(readerPage.getByRole('heading', { name: 'Here it is' })).toBeVisible();
  expect((await imageResponse).status()).toBe(200);
});
