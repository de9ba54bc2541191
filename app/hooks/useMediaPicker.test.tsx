import { screen } from '@testing-library/react-native';
import { CONVERSATION_PATH, createChatApp } from '@/dev/testing/chatApp';
import { pressButton } from '@/dev/testing/testApp';

async function openMediaSheet() {
  const app = createChatApp();
  await app.launch(CONVERSATION_PATH);
  await pressButton('Attach');
  return app;
}

it('offers the system settings when camera access is denied', async () => {
  const app = await openMediaSheet();
  app.device.mediaPicker.takePhoto.mockResolvedValue('denied');

  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('refuses a file over 50 MB without uploading it', async () => {
  const app = await openMediaSheet();
  app.device.mediaPicker.pickDocuments.mockResolvedValue([
    { uri: 'file:///a', name: 'Film.mov', size: 52_428_801 },
  ]);

  await pressButton('Choose a file');

  expect(await screen.findByText('“Film.mov” is over the 50 MB limit.')).toBeOnTheScreen();
  expect(app.api.listRequests('POST /files')).toEqual([]);
});
