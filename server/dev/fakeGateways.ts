import type { Mail, Mailer, PushGateway, SmsGateway } from '../src/gateways/types.js';

export interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  link: string | undefined;
}

export interface FakeGateways {
  mailer: Mailer & { sentMails: Mail[] };
  smsGateway: SmsGateway & { sentTexts: { phone: string; text: string }[] };
  pushGateway: PushGateway & { registeredTokens: string[]; sentPushes: RecordedPush[] };
}

/** Gateways that record what they are given and report it to `log`. */
export function createFakeGateways(log?: (line: string) => void): FakeGateways {
  return {
    mailer: {
      sentMails: [],
      send(mail) {
        this.sentMails.push(mail);
        log?.(`Mail to ${mail.to}: ${mail.text}`);
        return Promise.resolve();
      },
    },
    smsGateway: {
      sentTexts: [],
      send(phone, text) {
        this.sentTexts.push({ phone, text });
        log?.(`SMS to ${phone}: ${text}`);
        return Promise.resolve();
      },
    },
    pushGateway: {
      registeredTokens: [],
      sentPushes: [],
      register(token) {
        this.registeredTokens.push(token);
        return Promise.resolve();
      },
      send(userId, title, body, link) {
        this.sentPushes.push({ userId, title, body, link });
        log?.(`Push to ${userId}: ${title}: ${body}`);
        return Promise.resolve();
      },
    },
  };
}
