import { act, screen } from '@testing-library/react-native';
import { buildPage, ORG, ORG_PATH, PEER } from '@/dev/testing/fixtures';
import { createTestApp, pressButton } from '@/dev/testing/testApp';

const ALERT_TEXT = 'You’re no longer a member of Northfield Studio.';

async function launchBeforeMembershipEnds() {
  const app = createTestApp({ org: { role: 'member', ownerId: PEER.id } });
  await app.launch();
  app.api.setResponse('GET /orgs', buildPage([]));
  return app;
}

it('tells a removed member why the org disappeared', async () => {
  const app = await launchBeforeMembershipEnds();

  await act(async () =>
    app.realtime.emitEvent('resource:changed', { orgId: ORG.id, resource: 'orgs', id: ORG.id }),
  );

  expect(await screen.findByText(ALERT_TEXT)).toBeOnTheScreen();
});

it('does not alert a member who leaves', async () => {
  const app = await launchBeforeMembershipEnds();
  app.api.setResponse(`DELETE ${ORG_PATH}/membership`, null);
  await pressButton(/^Me\b/, 'tab');

  await pressButton('Leave organization');
  await pressButton('Leave');

  await screen.findByText('Welcome, Maya Chen');
  expect(screen.queryByText(ALERT_TEXT)).not.toBeOnTheScreen();
});
