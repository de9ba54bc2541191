import { expect } from '@playwright/test';
import { SERVER_URL } from '../support/addresses';
import { selectTab, test } from '../support/app';
import { readRecordings, readScreenRecordings } from '../support/recordings';
import { getDemoUser } from '../support/screenshots';

const SETTLING_MS = 400;
const SESSION_PATHS = ['/me', '/orgs'];
const SECTION_NAMES = ['Messages', 'Affairs', 'News', 'Circles', 'Members'];

function respondWithProblem(route, status, code) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return route.fulfill({ status, headers, json: { status, code, detail: code } });
}

async function respondWithEmptyList(route) {
  const response = await route.fetch();
  const body = await response.json();
  const emptyPage = { items: [], nextCursor: null, totalCount: 0 };
  await route.fulfill({ response, json: body.items ? { ...body, ...emptyPage } : body });
}

const RESPONDERS = {
  loading: () => {},
  empty: respondWithEmptyList,
  error: (route) => respondWithProblem(route, 500, 'internal_error'),
  offline: (route) => route.abort('internetdisconnected'),
  denied: (route) => respondWithProblem(route, 403, 'not_allowed'),
};

/** `context.setOffline` would also keep the preview itself from loading. */
function reportOffline() {
  Object.defineProperty(navigator, 'onLine', { value: false });
}

/** Launches the app with an empty cache. Every read but the session's own gets the state's response. */
async function launchInState(launchApp, user, state) {
  const page = await launchApp(user, {}, async (context) => {
    await context.route(`${SERVER_URL}/**`, (route, request) => {
      const isRead = request.method() === 'GET' && request.resourceType() === 'xhr';
      const isSessionPath = SESSION_PATHS.includes(new URL(request.url()).pathname);
      return isRead && !isSessionPath ? RESPONDERS[state](route) : route.continue();
    });
    if (state === 'offline') await context.addInitScript(reportOffline);
  });
  await selectTab(page, 'Collaboration');
  return page;
}

function openRoute({ name, params }) {
  const { navigationRef } = window;
  const [tabsRoute] = navigationRef.getRootState().routes;
  navigationRef.reset({ index: 1, routes: [tabsRoute, { name, params }] });
}

test('every registered screen has a screenshot', () => {
  const recordings = readRecordings();
  const visitedNames = ['Tabs', ...recordings.map(({ route }) => route.name)];
  const registeredNames = [...new Set(recordings.flatMap(({ routeNames }) => routeNames))];

  expect(registeredNames.filter((name) => !visitedNames.includes(name))).toEqual([]);
});

for (const state of Object.keys(RESPONDERS)) {
  test(`the ${state} state of the Collaboration sections`, async ({ launchApp }) => {
    const page = await launchInState(launchApp, await getDemoUser('maya'), state);
    for (const name of SECTION_NAMES) {
      await selectTab(page, name);
      await page.waitForTimeout(SETTLING_MS);
      await page.screenshot({ path: `screenshots/${state}/${name}Section.png` });
    }
  });

  test(`the ${state} state of each screen`, async ({ launchApp }) => {
    test.setTimeout(0);
    const pagesByUserId = {};
    for (const { user, route } of readScreenRecordings()) {
      const page = (pagesByUserId[user.id] ??= await launchInState(launchApp, user, state));

      await page.evaluate(openRoute, route);
      await page.waitForTimeout(SETTLING_MS);

      await expect(page.getByText('Restart Teamhall'), `${route.name} crashed`).toBeHidden();
      await page.screenshot({ path: `screenshots/${state}/${route.name}.png` });
    }
  });
}
