import { once } from 'node:events';
import http from 'node:http';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { startMetricsServer } from '../src/metrics.js';

it('counts requests by method and status', async () => {
  const httpServer = http.createServer((_request, response) => response.writeHead(204).end());
  const metricsServer = startMetricsServer(httpServer, 0);
  onTestFinished(() => void metricsServer.close());
  await once(metricsServer, 'listening');
  await supertest(httpServer).get('/');

  const { text } = await supertest(metricsServer).get('/metrics');

  expect(text).toContain('http_request_duration_seconds_count{method="GET",status="204"} 1');
});
