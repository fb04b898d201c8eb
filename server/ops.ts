import { Command } from 'commander';
import { postcodesCommand } from './src/ops/postcodes';

const program = new Command('npm run ops --').description(
  "The operator's commands. They act on the database at DATABASE_URL.",
);
program.addCommand(postcodesCommand);

try {
  await program.parseAsync();
} catch (error) {
  program.error((error as Error).message);
}
