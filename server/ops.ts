import { Command } from 'commander';
import { addAuditCommand } from './src/ops/audit';
import { addReportCommands } from './src/ops/reports';
import { addSuspensionCommands } from './src/ops/suspensions';
import { addPointsCommands } from './src/ops/points';
import { postcodesCommand } from './src/ops/postcodes';

const program = new Command('npm run ops --').description(
  "The operator's commands. They act on the database at DATABASE_URL.",
);
program.addCommand(postcodesCommand);
addPointsCommands(program);
addReportCommands(program);
addSuspensionCommands(program);
addAuditCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error((error as Error).message);
}
