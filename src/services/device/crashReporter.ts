import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from './types';

/** Keeps the error's type and stack. Its message can quote what a user wrote, so it is dropped. */
function removeUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { user, request, extra, breadcrumbs, message, exception, ...technicalFields } = event;
  const values = exception?.values?.map(({ value, ...exceptionFields }) => exceptionFields);
  return { ...technicalFields, exception: { values } };
}

/** Sentry's transport sends in the background and reports no failure to the app. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: removeUserContent,
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}
