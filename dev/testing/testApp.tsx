import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/app/App';
import { saveSession } from '@/src/features/session/sessionStorage';
import { InMemoryRealtimeServer } from '../inMemoryRealtime';
import { createFakeApi } from './fakeApi';
import { createFakeDevice } from './fakeDevice';
import { buildMember, buildPage, ORG, ORG_PATH, PEER, USER } from './fixtures';

export const SERVER_URL = 'https://team.example.com';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setSwitch(name, value) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
  await advanceTime(0);
}

export function setAppState(appState) {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
}

/** The whole app on fakes. Set responses on `api`, then call `launch`. */
export function createTestApp({ org = {}, isSignedIn = true } = {}) {
  const networkListeners = new Set();
  let isOnline = true;
  let renderedApp;
  const api = createFakeApi(() => isOnline);
  const realtime = new InMemoryRealtimeServer(USER, ORG.id);
  const device = {
    ...createFakeDevice(),
    createHttpClient: api.createHttpClient,
    createRealtimeClient: () => realtime.createClient(),
    networkMonitor: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
  };

  if (isSignedIn) {
    saveSession(device, {
      serverUrl: SERVER_URL,
      credentials: { userId: USER.id, token: 'token' },
    });
  }
  api.setResponse('GET /me', USER);
  api.setResponse('PATCH /me', USER);
  api.setResponse('GET /orgs', buildPage([{ ...ORG, ...org }]));
  api.setResponse(`GET ${ORG_PATH}/conversations`, buildPage([]));
  api.setResponse(`GET ${ORG_PATH}/members`, buildPage([buildMember(PEER), buildMember(USER)]));

  return {
    api,
    realtime,
    device,
    /** Starts the app, or restarts it on the same storage. `link` arrives as a tapped push. */
    async launch(link?) {
      renderedApp?.unmount();
      if (link) {
        device.pushTokenProvider.subscribeToTaps.mockImplementationOnce((listener) =>
          listener(link),
        );
      }
      renderedApp = render(<App device={device} defaultServerUrl={SERVER_URL} />);
      // Effects run when `act` ends, so each round lets the timers that they started fire.
      for (let round = 0; round < 3; round += 1) await advanceTime(300);
    },
    async setOnline(value) {
      isOnline = value;
      await act(async () => networkListeners.forEach((listener) => listener(value)));
      await advanceTime(0);
    },
  };
}
