import { act, screen } from '@testing-library/react-native';
import { rejectWith } from '@/dev/testing/fakeApi';
import { buildPage, ORG, ORG_PATH, PEER, PHOTO } from '@/dev/testing/fixtures';
import { advanceTime, createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

const FEED_ROUTE = `GET ${ORG_PATH}/circle-posts`;
const POST_PATH = `${ORG_PATH}/circle-posts/post-1`;
const POST = {
  id: 'post-1',
  orgId: ORG.id,
  authorId: PEER.id,
  author: PEER,
  text: 'At the summit',
  imageUrls: [],
  likeIds: [],
  commentCount: 0,
  recentComments: [],
  isReported: false,
  canEdit: false,
  canDelete: false,
  createdAt: '2027-01-08T08:00:00.000Z',
};

async function openFeed(fields = {}) {
  const app = createTestApp();
  app.api.setResponse(FEED_ROUTE, buildPage([{ ...POST, ...fields }]));
  await app.launch();
  await pressButton('Circles', 'tab');
  await screen.findByText(POST.text);
  return app;
}

it.each([
  [1, '100%'],
  [4, '50%'],
  [9, '33.33%'],
])('gives each of %i images the width %s', async (imageCount, width) => {
  await openFeed({
    imageUrls: Array.from({ length: imageCount }, (_, index) => `/files/${index}`),
  });

  expect(screen.getByRole('button', { name: `Photo 1 of ${imageCount}` })).toHaveStyle({ width });
});

it('refuses a tenth image and names the limit', async () => {
  const app = await openFeed();
  app.device.mediaPicker.pickPhotos.mockResolvedValue(Array(9).fill(PHOTO));
  await pressButton('New post');
  await pressButton('Add to Photos');
  await pressButton('Choose photos');
  await screen.findAllByRole('button', { name: 'photo.jpg' });

  await pressButton('Add to Photos');

  expect(await screen.findByText('You can add up to 9. Remove one first.')).toBeOnTheScreen();
});

describe('editing a post', () => {
  async function openEditor(imageUrls) {
    const app = await openFeed({ canEdit: true, imageUrls });
    app.api.setResponse('POST /files', {});
    app.api.setResponse(`PATCH ${POST_PATH}`, POST);
    await pressButton('More');
    await pressButton('Edit post');
    return app;
  }

  async function saveImageUrls(app) {
    await pressButton('Save');
    await advanceTime(1000);
    return app.api.listRequests(`PATCH ${POST_PATH}`)[0].body.imageUrls;
  }

  it('removes a photo', async () => {
    const app = await openEditor(['/files/1']);

    await pressButton('Remove Photo.jpg');

    expect(await saveImageUrls(app)).toEqual([]);
  });

  it('appends a picked photo to the stored ones', async () => {
    const app = await openEditor(['/files/1']);
    app.device.mediaPicker.pickPhotos.mockResolvedValue([PHOTO]);

    await pressButton('Add to Photos');
    await pressButton('Choose photos');
    await screen.findByRole('button', { name: PHOTO.name });

    expect(await saveImageUrls(app)).toEqual(['/files/1', expect.stringMatching(/^\/files\//)]);
  });
});

it('withholds another member’s new post until the reader asks for it', async () => {
  const app = await openFeed();
  const newPost = {
    ...POST,
    id: 'post-2',
    text: 'Back down',
    createdAt: '2027-01-08T09:00:00.000Z',
  };
  app.api.setResponse(FEED_ROUTE, buildPage([newPost, POST]));
  await act(async () =>
    app.realtime.emitEvent('resource:changed', {
      orgId: ORG.id,
      resource: 'circle-posts',
      id: newPost.id,
    }),
  );
  await screen.findByText('1 new post');
  expect(screen.queryByText('Back down')).toBeNull();

  await pressButton('1 new post');

  expect(await screen.findByText('Back down')).toBeOnTheScreen();
});

it('sends only the final state of a like that changed offline', async () => {
  const app = await openFeed();
  app.api.setResponse(`PUT ${POST_PATH}/like`, null);
  await app.setOnline(false);
  for (const label of ['Like', 'Remove like', 'Like']) await pressButton(label);

  await app.setOnline(true);
  await advanceTime(1000);

  expect(app.api.listRequests(`PUT ${POST_PATH}/like`)).toMatchObject([
    { body: { isLiked: true } },
  ]);
});

it('focuses the input for the first comment', async () => {
  await openFeed();

  await pressButton('Comment');

  expect(screen.getByLabelText('Add a comment')).toHaveProp('autoFocus', true);
});

it('shows a comment written offline in the feed', async () => {
  const app = await openFeed();
  await app.setOnline(false);
  await pressButton('Comment');

  await fillField('Add a comment', 'Well done');
  await pressButton('Send');
  await pressButton('Back');

  expect(await screen.findByText('Maya Chen Well done')).toBeOnTheScreen();
});

it('restores the text of a refused comment', async () => {
  const app = await openFeed();
  app.api.setResponse(`POST ${POST_PATH}/comments`, rejectWith(400, 'validation_failed'));
  await pressButton('Comment');

  await fillField('Add a comment', 'Well done');
  await pressButton('Send');

  await screen.findByText(/isn’t a valid value/);
  expect(screen.getByDisplayValue('Well done')).toBeOnTheScreen();
});

it('reports a post after confirmation', async () => {
  const app = await openFeed();
  app.api.setResponse(`POST ${POST_PATH}/reports`, null);

  for (const label of ['More', 'Report to admins', 'Report']) await pressButton(label);

  await screen.findByText('Reported to the admins');
  expect(app.api.listRequests(`POST ${POST_PATH}/reports`)).toHaveLength(1);
});
