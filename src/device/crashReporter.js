import * as Sentry from '@sentry/react-native';

/** Breadcrumbs, requests and extras can hold URLs with queries, typed text and touch labels. */
const removePersonalData = ({ breadcrumbs, extra, request, user, ...event }) => ({
  ...event,
  user: user && { id: user.id },
  // A device's name is often its owner's.
  contexts: { ...event.contexts, device: { ...event.contexts?.device, name: undefined } },
});

export const createCrashReporter = (dsn) => {
  // Until `init` runs, every other Sentry call is a no-op.
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes bypass `beforeSend`, but the native SDKs receive this limit.
      maxBreadcrumbs: 0,
      beforeSend: removePersonalData,
    });
  }

  return {
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
    captureError: (error) => {
      Sentry.captureException(error);
    },
  };
};
