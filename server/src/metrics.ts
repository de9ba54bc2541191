import type http from 'node:http';
import express from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/** Serves the metrics of `httpServer` on a separate loopback port, so they are never public. */
export function startMetricsServer(httpServer: http.Server, port: number): http.Server {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'status'],
    registers: [registry],
  });
  const socketCount = new Gauge({
    name: 'websocket_connections',
    help: 'Open WebSocket connections',
    registers: [registry],
  });

  httpServer.prependListener('request', ({ method }, response) => {
    const stopTimer = requestDuration.startTimer({ method });
    response.on('finish', () => stopTimer({ status: response.statusCode }));
  });
  httpServer.on('upgrade', (_request, socket) => {
    socketCount.inc();
    socket.on('close', () => socketCount.dec());
  });

  const app = express();
  app.get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return app.listen(port, '127.0.0.1');
}
