import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback that can be stopped, and started again on the same port. */
export async function startSmtpServer() {
  const inbox = [];
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: (stream, _, done) =>
        simpleParser(stream).then((mail) => done(void inbox.push(mail)), done),
    });
    server.on('error', () => {});
    await new Promise((listening) => server.listen(port, '127.0.0.1', listening));
    port = server.server.address().port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    mailTo: (address) => inbox.filter((mail) => mail.to.text === address),
    start,
    stop: () => new Promise((closed) => server.close(closed)),
  };
}
