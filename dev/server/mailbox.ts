import { once } from 'node:events';
import { createServer } from 'node:http';
import { palette } from '@partiu/contract';
import type { Mail, Mailer } from '@partiu/server/mail/mailer';

const KEPT = 50;

const escape = (text: string) => text.replace(/[&<>"]/g, (char) => `&#${char.charCodeAt(0)};`);

const renderAttachment = ({
  filename,
  contentType,
  content,
}: NonNullable<Mail['attachments']>[number]) =>
  `<a download="${escape(filename)}" href="${escape(`data:${contentType},${encodeURIComponent(content)}`)}">${escape(filename)}</a>`;

const renderMail = ({ to, subject, html, attachments = [] }: Mail, index: number) => `
  <details ${index === 0 ? 'open' : ''}>
    <summary><b>${escape(subject)}</b> · ${escape(to)}</summary>
    <iframe sandbox="allow-popups" title="Message" loading="lazy" srcdoc="${escape(`<base target="_blank">${html}`)}"></iframe>
    ${attachments.map(renderAttachment).join(' ')}
  </details>`;

const renderPage = (mails: Mail[]) => `<!doctype html>
  <html lang="en">
  <title>Partiu mailbox</title>
  <style>
    body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; font: 15px system-ui; background: ${palette.light.background}; color: ${palette.light.text} }
    details { margin: .5rem 0; padding: 1rem; border-radius: 1rem; background: ${palette.light.card} }
    iframe { width: 100%; height: 30rem; margin-top: 1rem; border: 0 }
  </style>
  <h1>Mailbox</h1>
  ${mails.map(renderMail).join('') || '<p>Nothing yet. Reload this page after the app sends a message.</p>'}`;

/** Takes the place of a mail server: shows mail on a page of this computer, and prints sign-in codes. */
export async function startMailbox(port: number) {
  let mails: Mail[] = [];
  const page = createServer((_, response) => {
    response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(renderPage(mails));
  });
  await once(page.listen(port, '127.0.0.1'), 'listening');

  const mailer: Mailer = {
    async sendMail(mail) {
      mails = [mail, ...mails].slice(0, KEPT);
      const code = /^\d{6}$/m.exec(mail.text);
      if (code) console.log(`\nSign-in code for ${mail.to}: ${code[0]}\n`);
    },
  };
  return { mailer, close: () => page.close().closeAllConnections() };
}
