import { contextOf, type Services } from '../context';
import { lockName, transact } from '../db/transaction';
import { modules } from '../modules';

/** Does all that time has made due. Each sweep runs in one process at a time, so nothing happens twice. */
export async function runSweeps(services: Services): Promise<void> {
  const failures: unknown[] = [];
  for (const [name, sweep] of modules.flatMap((module) => Object.entries(module.sweeps ?? {}))) {
    const runBatch = () =>
      transact(services.db, async (db) => {
        await lockName(db, `sweep ${name}`);
        return sweep({ ...contextOf(services), db });
      });
    try {
      while ((await runBatch()) > 0);
    } catch (error) {
      // One failing sweep must not hold up the others.
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}
