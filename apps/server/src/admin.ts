/** The operator's command line. It reads the same settings as the server. */
import { Argument, Command, InvalidArgumentError } from 'commander';
import { ROLES, type Role } from '@halaqa/contract';
import { disableAccount, enableAccount, setFullName, setRole } from './cli/account-commands';
import { listOwnedRooms, transferRoom } from './cli/room-commands';
import { listTickets } from './cli/ticket-commands';
import { readEnvironmentSettings } from './config/read-settings';
import type { ServerContext } from './context';
import { openLog, serializeError } from './log';
import { openContext } from './open-context';

const UNDEFINED_TABLE = '42P01';

/** Prints the text that `command` returns. */
async function runCommand(command: (context: ServerContext) => Promise<string>): Promise<void> {
  const settings = readEnvironmentSettings();
  const logger = openLog('warn', process.stderr);
  const { context, closeContext } = await openContext({ settings, logger });
  console.log(await command(context).finally(closeContext));
}

function parseCount(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}

const program = new Command('npm run admin --').description('Administer a Halaqa installation.');

program
  .command('list-tickets')
  .description('list support tickets, newest first')
  .option('--limit <count>', 'the number of tickets', parseCount, 50)
  .action(({ limit }: { limit: number }) => runCommand(context => listTickets(context, limit)));

program
  .command('set-name <email> <full-name...>')
  .description("correct a person's real name")
  .action((email: string, words: string[]) =>
    runCommand(context => setFullName(context, email, words.join(' ')))
  );

program
  .command('set-role <email>')
  .addArgument(new Argument('<role>').choices(ROLES))
  .description('make a person a teacher or a student, and sign them out')
  .action((email: string, role: Role) => runCommand(context => setRole(context, email, role)));

program
  .command('disable <email>')
  .description('sign an account out everywhere and refuse its sign-ins')
  .action((email: string) => runCommand(context => disableAccount(context, email)));

program
  .command('enable <email>')
  .description('let a disabled account sign in again')
  .action((email: string) => runCommand(context => enableAccount(context, email)));

program
  .command('list-rooms <email>')
  .description('list the ids and titles of the rooms that a teacher owns')
  .action((email: string) => runCommand(context => listOwnedRooms(context, email)));

program
  .command('transfer-room <room-id> <email>')
  .description('hand a room to another teacher; the previous owner leaves it')
  .action((roomId: string, email: string) =>
    runCommand(context => transferRoom(context, roomId, email))
  );

try {
  await program.parseAsync();
} catch (error) {
  const { message, code } = serializeError(error);
  const hint = code === UNDEFINED_TABLE ? '. Start the server once to migrate DATABASE_URL' : '';
  program.error(`error: ${message || code}${hint}`);
}
