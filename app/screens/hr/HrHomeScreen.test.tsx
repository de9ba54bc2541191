import { screen } from '@testing-library/react-native';
import { buildDepartment, buildPage, ORG_PATH } from '@/dev/testing/fixtures';
import { createTestApp, pressButton } from '@/dev/testing/testApp';

it('charts the members without a department', async () => {
  const app = createTestApp();
  const department = buildDepartment('Design', { directMemberCount: 1 });
  app.api.setResponse(`GET ${ORG_PATH}/departments`, buildPage([department]));
  await app.launch();

  await pressButton('Management', 'tab');
  await pressButton(/^HR/);

  expect(await screen.findByText('No department')).toBeOnTheScreen();
});
