import * as Sentry from '@sentry/react-native';
import { createSentryCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

it('does not start Sentry without a DSN', () => {
  createSentryCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('removes user content from a report', () => {
  createSentryCrashReporter('https://key@sentry.example.com/1');
  const { beforeSend } = Sentry.init.mock.lastCall[0];

  const event = beforeSend({
    user: { email: 'maya@example.com' },
    breadcrumbs: [{ message: 'secret' }],
    exception: { values: [{ type: 'TypeError', value: 'secret' }] },
  });

  expect(event).toEqual({ exception: { values: [{ type: 'TypeError' }] } });
});
