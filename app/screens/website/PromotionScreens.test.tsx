import { fireEvent, screen } from '@testing-library/react-native';
import { rejectWith } from '@/dev/testing/fakeApi';
import { buildPage, ORG, ORG_PATH } from '@/dev/testing/fixtures';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  SERVER_URL,
  setSwitch,
} from '@/dev/testing/testApp';

const WEBSITE = {
  id: ORG.id,
  orgId: ORG.id,
  slug: 'northfield',
  url: `${SERVER_URL}/sites/northfield`,
  title: 'Northfield',
  intro: '',
  logoUrl: null,
  accentColor: '#006BDB',
  language: 'en',
  sections: [
    { id: 'about', heading: 'About', bodyMarkdown: 'A studio' },
    { id: 'contact', heading: 'Contact', bodyMarkdown: 'Canal Street' },
  ],
  published: true,
  reviewsPosts: false,
  updatedAt: '2027-01-04T08:00:00.000Z',
};
const POST = {
  id: 'post',
  orgId: ORG.id,
  authorName: 'Vera',
  text: 'Open on Sundays?',
  hidden: true,
  awaitsReview: true,
  createdAt: '2027-01-04T09:00:00.000Z',
};
const UPDATE_ROUTE = `PATCH ${ORG_PATH}/website`;
const READ_MARK_ROUTE = `PUT ${ORG_PATH}/community-board/read-mark`;
const POST_PATH = `${ORG_PATH}/community-posts/post`;
const PREVIEW_PATH = '/sites/northfield?previewToken=preview';

async function launchAt(path, org = {}) {
  const app = createTestApp({ org });
  app.api.setResponse(`GET ${ORG_PATH}/website`, WEBSITE);
  app.api.setResponse(UPDATE_ROUTE, WEBSITE);
  app.api.setResponse(`GET ${ORG_PATH}/website/slug-availability`, ({ params }) => ({
    isAvailable: params.slug !== 'taken',
  }));
  app.api.setResponse(`POST ${ORG_PATH}/website/previews`, { path: PREVIEW_PATH });
  app.api.setResponse(`GET ${ORG_PATH}/community-board`, {
    lastReadAt: null,
    newPostCount: 3,
    unreviewedPostCount: 1,
  });
  app.api.setResponse(READ_MARK_ROUTE, null);
  app.api.setResponse(`GET ${ORG_PATH}/community-posts`, buildPage([POST]));
  app.api.setResponse(`GET ${POST_PATH}`, POST);
  await app.launch(path && `${ORG_PATH}/${path}`);
  return app;
}

function listBodies(app, route = UPDATE_ROUTE) {
  return app.api.listRequests(route).map(({ body }) => body);
}

it('shows the site’s status and new posts on the tile', async () => {
  await launchAt();

  await pressButton(/Management/, 'tab');

  expect(await screen.findByText('Site is live · 3 new posts')).toBeOnTheScreen();
});

it('denies a member', async () => {
  await launchAt('website', { role: 'member' });

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});

it('publishes from the link of an unpublished site', async () => {
  const app = await launchAt();
  app.api.setResponse(`GET ${ORG_PATH}/website`, { ...WEBSITE, published: false });
  await pressButton(/Management/, 'tab');

  for (const label of [/Promotion/, 'Share', 'Publish']) await pressButton(label);

  expect(listBodies(app)).toEqual([{ published: true }]);
});

describe('site details', () => {
  async function enterSlug(slug) {
    const app = await launchAt('website');
    await pressButton(/Site details/);
    await fillField('Address', slug);
    await advanceTime(300);
    return app;
  }

  it.each([
    ['Taken', /is taken/],
    ['two words', /with hyphens between words/],
  ])('reports the slug "%s" while it is typed', async (slug, expectedMessage) => {
    await enterSlug(slug);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reports a slug that was taken after the check', async () => {
    const app = await enterSlug('unused');
    app.api.setResponse(
      UPDATE_ROUTE,
      rejectWith(409, 'slug_taken', { errors: [{ field: 'slug' }] }),
    );

    await pressButton('Save');

    expect(await screen.findByText(/is taken/)).toBeOnTheScreen();
  });

  it('sends only the changed fields', async () => {
    const app = await enterSlug('Unused ');

    await pressButton('Teal', 'radio');
    await pressButton('Save');

    expect(listBodies(app)).toEqual([{ slug: 'unused', accentColor: '#0A7C86' }]);
  });
});

describe('sections', () => {
  it('sends an offline reordering and edit on reconnection', async () => {
    const app = await launchAt('website');
    await app.setOnline(false);
    await pressButton('Move or remove Contact');
    await pressButton('Move up');
    await advanceTime(500);
    await pressButton('About');
    await fillField('Section title', 'Our story');
    await pressButton('Save');

    await app.setOnline(true);
    await advanceTime(500);

    expect(listBodies(app)).toMatchObject([
      { sections: [{ heading: 'Contact' }, { heading: 'Our story' }] },
    ]);
  });

  it('removes a section after confirmation', async () => {
    const app = await launchAt('website');

    await pressButton('Move or remove About');
    await pressButton('Remove');
    await advanceTime(500);
    await pressButton('Delete');

    expect(listBodies(app)).toMatchObject([{ sections: [{ id: 'contact' }] }]);
  });
});

describe('the preview', () => {
  it('loads on reconnection after it was opened offline', async () => {
    const app = await launchAt('website');
    await app.setOnline(false);
    await pressButton('Preview');
    await screen.findByText('You’re offline');

    await app.setOnline(true);

    expect(await screen.findByLabelText('Preview of your site')).toHaveProp('source', {
      uri: SERVER_URL + PREVIEW_PATH,
    });
  });

  it('requests a new token when a failed page is retried', async () => {
    const app = await launchAt('website');
    await pressButton('Preview');
    fireEvent(await screen.findByLabelText('Preview of your site'), 'error');

    await pressButton('Try again');

    expect(app.api.listRequests(`POST ${ORG_PATH}/website/previews`)).toHaveLength(2);
  });
});

describe('the community board', () => {
  it('advances the read mark to the newest post', async () => {
    const app = await launchAt('community-posts');
    await screen.findByText(POST.text);

    expect(listBodies(app, READ_MARK_ROUTE)).toEqual([{ lastReadAt: POST.createdAt }]);
  });

  it('turns on review', async () => {
    const app = await launchAt('community-posts');

    await setSwitch('Review posts first', true);

    expect(listBodies(app)).toEqual([{ reviewsPosts: true }]);
  });

  it('approves the post that a notification opens', async () => {
    const app = await launchAt('community-posts/post');
    app.api.setResponse(`PATCH ${POST_PATH}`, POST);

    await pressButton('Approve');

    expect(listBodies(app, `PATCH ${POST_PATH}`)).toEqual([{ hidden: false }]);
  });

  it('removes a post that is deleted offline', async () => {
    const app = await launchAt('community-posts');
    await app.setOnline(false);

    await pressButton('Delete post');
    await pressButton('Delete');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });
});
