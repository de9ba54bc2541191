import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/** A loopback endpoint that records requests. It never answers when `status` is null. */
export async function startWebhookEndpoint(status = 204) {
  const requests = [];
  const app = express().use(express.json(), (request, response) => {
    requests.push({ authorization: request.get('Authorization'), body: request.body });
    if (status) response.sendStatus(status);
  });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  function closeEndpoint() {
    httpServer.close().closeAllConnections();
  }
  onTestFinished(closeEndpoint);
  return { url: `http://127.0.0.1:${httpServer.address().port}`, requests, closeEndpoint };
}
