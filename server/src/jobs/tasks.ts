import { contextOf, type Services } from '../context';
import { withoutAddresses } from '../log';
import { renderLetter } from '../mail/letter';
import type { Mailer } from '../mail/mailer';
import { modules } from '../modules';

/** What to do for each kind of queued job. */
export function createTasks(services: Services, mailer: Mailer) {
  const tasks: Record<string, (payload: unknown) => Promise<void>> = {};
  for (const kind of modules.flatMap((module) => module.mails ?? [])) {
    tasks[kind.task] = async (payload) => {
      const letter = await kind.write(contextOf(services), payload as never);
      if (!letter) return;
      await mailer.sendMail(renderLetter(letter, services.settings)).catch((error: Error) => {
        // The queue stores the message, and a mail server's refusal quotes the recipient.
        throw new Error(withoutAddresses(error.message));
      });
    };
  }
  return tasks;
}
