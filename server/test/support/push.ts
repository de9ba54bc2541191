import { randomUUID } from 'node:crypto';

export async function registerPushToken(user, pushToken = randomUUID()) {
  await user.put('/me/push-token', { pushToken, platform: 'ios' }).expect(204);
}

/** Runs the queued jobs and returns the pushes sent to `user` so far. */
export async function listPushes(server, user) {
  await server.runQueuedJobs();
  return server.pushGateway.sentPushes.filter((push) => push.userId === user.id);
}
