import { act } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigationRef';
import { advanceTime, createTestApp } from '@/dev/testing/testApp';
import { readScreenRecordings } from '../support/recordings';

// The test setup fails a test that logs a warning or an error.
it.each(readScreenRecordings())('renders $route.name', async ({ route, responses }) => {
  const app = createTestApp();
  for (const [path, body] of Object.entries(responses)) {
    // One body answers every query of a path, so a cursor would never end.
    app.api.setResponse(`GET ${path}`, { ...body, nextCursor: null });
  }
  app.api.setResponse('PATCH /me', responses['/me']);
  await app.launch();

  await act(async () => navigationRef.navigate(route.name, route.params));
  await advanceTime(1000);

  expect(navigationRef.getCurrentRoute().name).toBe(route.name);
});
