import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import { buildPage, ORG, ORG_PATH, PEER } from '@/dev/testing/fixtures';
import { createTestApp, fillField, pressButton, SERVER_URL } from '@/dev/testing/testApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));
beforeEach(() => openURL.mockClear());

const ARTICLE_PATH = `${ORG_PATH}/articles/article-1`;
const ARTICLE = {
  id: 'article-1',
  orgId: ORG.id,
  title: 'Plan',
  bodyMarkdown: 'Body',
  excerpt: 'Body',
  coverUrl: null,
  authorId: PEER.id,
  author: PEER,
  publishedAt: '2027-01-07T10:00:00.000Z',
  updatedAt: '2027-01-07T10:00:00.000Z',
  isPinned: false,
  canEdit: true,
};

async function openArticle(fields = {}) {
  const app = createTestApp();
  app.api.setResponse(`GET ${ARTICLE_PATH}`, { ...ARTICLE, ...fields });
  app.api.setResponse(`PATCH ${ARTICLE_PATH}`, ARTICLE);
  await app.launch(ARTICLE_PATH);
  await screen.findByText('Plan');
  return app;
}

it('shows raw HTML as text', async () => {
  await openArticle({ bodyMarkdown: '<b>bold</b>' });

  expect(screen.getByText('<b>bold</b>')).toBeOnTheScreen();
});

it.each(['https://example.com/', 'mailto:a@example.com', 'tel:123'])(
  'opens the link %s',
  async (url) => {
    await openArticle({ bodyMarkdown: `[label](${url})` });

    await pressButton('label', 'link');

    expect(openURL).toHaveBeenCalledWith(url);
  },
);

it.each(['sms:123', 'teamhall://join', '/files/1'])('does not open the link %s', async (url) => {
  await openArticle({ bodyMarkdown: `[label](${url})` });

  await pressButton('label', 'link');

  expect(openURL).not.toHaveBeenCalled();
});

it.each([
  ['/files/1', [{ uri: `${SERVER_URL}/files/1`, headers: { Authorization: 'Bearer token' } }]],
  ['https://example.com/files/1', [{ uri: 'https://example.com/files/1' }]],
  ['//example.com/files/1', []],
  ['/files/../me', []],
])('gives the bearer token only to an upload: %s', async (url, expectedSources) => {
  await openArticle({ bodyMarkdown: `![chart](${url})` });

  expect(screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source)).toEqual(
    expectedSources,
  );
});

it('offers no editing without canEdit', async () => {
  await openArticle({ canEdit: false });

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('leaves unchanged text out of an edit', async () => {
  const app = await openArticle();
  await pressButton('Edit');

  await fillField('Title', 'Revised');
  await pressButton('Save');

  expect(app.api.listRequests(`PATCH ${ARTICLE_PATH}`)[0].body).toEqual({
    title: 'Revised',
    notifiesMembers: true,
  });
});

it('does not offer to publish a draft without text', async () => {
  await openArticle({ publishedAt: null, bodyMarkdown: '' });

  await pressButton('More');

  expect(screen.queryByText(/^Publish/)).toBeNull();
});

it('shows an article unpublished offline as a draft', async () => {
  const app = await openArticle();
  await app.setOnline(false);

  await pressButton('More');
  await pressButton('Unpublish');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

it('offers a member no create button in the empty feed', async () => {
  const app = createTestApp({ org: { role: 'member' } });
  app.api.setResponse(`GET ${ORG_PATH}/articles`, buildPage([]));
  await app.launch();

  await pressButton('News', 'tab');

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New article' })).toBeNull();
});
