export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; contentType: string; content: string }[];
}

/** Handed in by the entry point. A rejection makes the queue try again later. */
export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}
