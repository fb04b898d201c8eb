import { fork } from 'node:child_process';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '../../../dev/server/client';

/** One stand-in process for the file, with an empty database for each test. */
export function useStandInServer() {
  let child;
  const waiting = [];
  const order =
    (name) =>
    (...args) =>
      new Promise((resolve, reject) =>
        child.send({
          id: waiting.push({ resolve, reject }) - 1,
          order: name,
          args: args.filter((arg) => arg !== undefined),
        }),
      );

  const server = {
    url: '',
    sweep: order('sweep'),
    setClock: order('setClock'),
    /** While it is down, a gateway's 502 answers everything. */
    setDown: order('setDown'),
    mailTo: order('mailTo'),
    async signIn(...args) {
      const person = await order('signIn')(...args);
      return {
        ...person,
        ...createClient(server.url, { authorization: `Bearer ${person.token}` }),
      };
    },
  };

  beforeAll(() => {
    child = fork(join(__dirname, '../../standIn/main.ts'), { execArgv: ['--import', 'tsx'] });
    child.on('message', ({ id, result, error }) =>
      error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(result),
    );
    child.on('exit', () =>
      waiting.forEach(({ reject }) => reject(new Error('The stand-in server ended.'))),
    );
  });
  beforeEach(async () => {
    server.url = await order('restart')();
    // The last test's app can still have been saving when that test ended.
    await AsyncStorage.clear();
  });
  afterAll(() => child.disconnect());

  return server;
}
