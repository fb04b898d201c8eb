import sharp from 'sharp';
import { expect, test } from 'vitest';
import { anEvent } from '../../support/events';
import { aPerson, aVenue } from '../../support/factories';
import { useServer } from '../../support/useServer';

const server = useServer();

async function open(path, headers = {}) {
  const response = await fetch(server.url + path, { headers });
  return { status: response.status, html: (await response.text()).replaceAll('&#x2F;', '/') };
}

test.each([
  ['/privacy', {}, 'Aviso de privacidade'],
  ['/privacy', { 'accept-language': 'en-US,en;q=0.9' }, 'Privacy notice'],
  ['/terms?lang=pt-BR', { 'accept-language': 'en' }, 'Termos de uso'],
  ['/terms?lang=en', {}, 'Terms of use'],
])('%s with %o is "%s" and names the operator', async (path, headers, title) => {
  const { html } = await open(path, headers);
  for (const part of [`<h1>${title}</h1>`, 'Partiu Testes Ltda.', 'contato@partiu.test'])
    expect(html).toContain(part);
});

test('the icon and the font that a page names are served from our own address', async () => {
  const { html } = await open('/terms');
  for (const [path, type] of [
    ['/icon.png', 'image/png'],
    ['/inter.woff2', 'font/woff2'],
  ]) {
    expect(html).toContain(server.url + path);
    const response = await fetch(server.url + path, { method: 'HEAD' });
    expect(response.headers.get('content-type')).toBe(type);
  }
});

test('pages have a content policy, and no answer may be sniffed or fetched without TLS', async () => {
  const headersOf = async (path) => Object.fromEntries((await fetch(server.url + path)).headers);
  for (const path of ['/terms', '/open/reservations', '/venues?lat=0&lng=0', '/me', '/nowhere'])
    expect(await headersOf(path)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
    });
  for (const path of ['/terms', '/delete-account', '/open/reservations'])
    expect((await headersOf(path))['content-security-policy']).toContain("script-src 'self'");
});

test('a shared venue has a preview card with a JPEG, opens the app, and keeps markup as text', async () => {
  const owner = await aPerson(server);
  const photo = await owner.uploadPhoto(
    await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
  );
  const { id } = await aVenue(owner, { name: '"><script>Zé', photos: [photo.url] });
  const { html } = await open(`/open/venues/${id}`);
  expect(html).toContain('<meta property="og:title" content="&quot;&gt;&lt;script&gt;Zé">');
  expect(html).toContain(`href="partiu://venues/${id}"`);
  expect(html).not.toContain('<script');

  const image = await fetch(/og:image" content="([^"]+)/.exec(html)[1]);
  expect((await sharp(await image.arrayBuffer()).metadata()).format).toBe('jpeg');
});

test('an unpublished venue and its events show nothing of themselves', async () => {
  const owner = await aPerson(server);
  const venue = await aVenue(owner, { name: 'Porão Secreto' });
  const paths = [`/open/venues/${venue.id}`, `/open/events/${(await anEvent(owner, venue)).id}`];
  for (const path of paths)
    expect(await open(path)).toEqual({ status: 200, html: expect.stringContaining('Secreto') });
  await owner.updateVenue({ id: venue.id, published: false });
  for (const path of paths)
    expect(await open(path)).toEqual({ status: 404, html: expect.not.stringContaining('Secreto') });
});
