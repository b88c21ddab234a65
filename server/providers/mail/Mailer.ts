export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail was not accepted. */
  send(mail: Mail): Promise<void>;
}
