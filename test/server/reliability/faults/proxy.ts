import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type NetConnectOpts } from 'node:net';

/** The network between two programs, on loopback, with the ways in which a network fails. */
export async function startProxy(target: NetConnectOpts) {
  const links = new Set<{ silent: boolean; cut(): void }>();
  let newcomers: 'pass' | 'reset' | 'ignore' = 'pass';
  let loses: ((answer: Buffer, link) => boolean) | undefined;

  const listener = createServer({ allowHalfOpen: true, noDelay: true }, (near) => {
    near.on('error', () => {});
    if (newcomers === 'reset') return void near.resetAndDestroy();

    const far = connect({ ...target, noDelay: true }).on('error', () => {});
    const link = {
      silent: newcomers === 'ignore',
      cut() {
        links.delete(link);
        near.destroy();
        far.destroy();
      },
    };
    links.add(link);
    near.on('data', (request) => link.silent || far.write(request));
    far.on('data', (answer) => link.silent || loses?.(answer, link) || near.write(answer));
    near.on('end', () => link.silent || far.end());
    near.on('close', () => link.silent || link.cut());
    far.on('close', () => link.silent || near.end());
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const cutAll = () => links.forEach((link) => link.cut());

  return {
    address: `127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** Every connection breaks, and new ones are turned away. */
    vanish() {
      newcomers = 'reset';
      cutAll();
    },
    /** Nothing more crosses, not even the news that a side has closed. */
    fallSilent() {
      newcomers = 'ignore';
      for (const link of links) link.silent = true;
    },
    /** New connections work again. Those that fell silent stay so. */
    comeBack: () => void (newcomers = 'pass'),
    silentLinks: () => [...links].filter(({ silent }) => silent),
    /** Requests arrive, and the connection breaks in place of each answer. */
    dropAnswers() {
      loses = (_, link) => {
        link.cut();
        return true;
      };
    },
    /** Loses the next answer that holds `text`, and strikes at that very moment. */
    insteadOf: (text: string, strike: () => unknown) =>
      new Promise((struck) => {
        loses = (answer) => {
          if (!answer.includes(text)) return false;
          loses = undefined;
          struck(strike());
          return true;
        };
      }),
    async close() {
      cutAll();
      await once(listener.close(), 'close');
    },
  };
}

/** A proxy to the database that `pool` reaches at `databaseUrl`, with the `url` that leads through it. */
export async function proxyDatabase(pool, databaseUrl: string) {
  const client = await pool.connect();
  client.release();
  const { host, port } = client;
  const proxy = await startProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );

  const url = new URL(databaseUrl);
  url.host = proxy.address;
  // In the clear, so that the proxy can tell one answer from another.
  url.search = 'sslmode=disable';
  return { ...proxy, url: url.href };
}
