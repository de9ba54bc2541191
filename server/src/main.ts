import { systemClock } from './clock.js';
import { parseConfig } from './config.js';
import { createServer } from './createServer.js';
import { connectDatabase } from './db/connection.js';
import { requireCurrentSchema } from './db/migrations.js';
import { createSmtpMailer } from './gateways/smtpMailer.js';
import { createWebhookPushGateway, createWebhookSmsGateway } from './gateways/webhookGateways.js';
import { createLogger } from './logger.js';
import { startMetricsServer } from './metrics.js';
import { generateRandomSignInCode } from './modules/auth/signInCodes.js';
import { runEntryPoint, waitForShutdownSignal } from './process.js';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const { SMS_WEBHOOK_URL: smsUrl, PUSH_WEBHOOK_URL: pushUrl, WEBHOOK_TOKEN: token } = config;
  const logger = createLogger('info');
  const db = await connectDatabase(config.DATABASE_URL, logger);
  await requireCurrentSchema(db);

  const server = createServer({
    config,
    db,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    smsGateway: smsUrl ? createWebhookSmsGateway({ url: smsUrl, token }) : null,
    pushGateway: pushUrl ? createWebhookPushGateway({ url: pushUrl, token }, db) : null,
    generateSignInCode: generateRandomSignInCode,
  });
  const metricsServer = config.METRICS_PORT
    ? startMetricsServer(server.httpServer, config.METRICS_PORT)
    : null;
  server.startJobRunner();
  logger.info({ host: config.HOST, port: await server.listen() }, 'Listening');

  logger.info({ signal: await waitForShutdownSignal() }, 'Shutting down');
  metricsServer?.close();
  await server.close();
  await db.destroy();
});
