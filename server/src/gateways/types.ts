export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Every gateway method rejects unless the remote service accepted the request. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface SmsGateway {
  send(phone: string, text: string): Promise<void>;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  /** `link` is the app path to open, such as `/orgs/{orgId}/conversations/{id}`. */
  send(userId: string, title: string, body: string, link?: string): Promise<void>;
}
