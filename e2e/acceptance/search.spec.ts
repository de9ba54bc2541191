import { expect } from '@playwright/test';
import { createGroup, createOrgWithMembers, sendMessages } from '../support/api';
import { locateText, pressButton, pressRow, test } from '../support/app';

test('a found message opens its chat at that message', async ({ launchApp }) => {
  const { org, admin, members } = await createOrgWithMembers();
  const laterMessages = Array.from({ length: 120 }, (_, index) => ({ text: `Later ${index}` }));
  await sendMessages(admin, await createGroup(org, admin, members), [
    { text: '请提交报销单据' },
    ...laterMessages,
  ]);
  const page = await launchApp(admin);

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('报销');
  await pressRow(page, '单据');

  await expect(locateText(page, 'Later 0')).toBeInViewport();
});
