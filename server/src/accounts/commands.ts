import { randomBytes } from 'node:crypto';
import type { Command } from 'commander';
import { emailField } from '@contract/accounts';
import { withContext } from '../cli/withContext';
import type { Work } from '../context';
import { requireStore } from '../db/store';
import { readSettings } from '../settings';
import { hashPassword } from './passwords';
import { endOtherSessions } from './sessions';
import type { UserRow } from './tables';
import { findUserBy, updateUser } from './users';

function changeAccount(email: string, change: (work: Work, user: UserRow) => Promise<unknown>) {
  requireStore(readSettings(process.env));
  return withContext((context) =>
    context.write(async (work) => {
      const user = await findUserBy(work, 'email', emailField.safeParse(email).data ?? '');
      if (!user) throw new Error(`No account has the e-mail address ${email}`);
      await change(work, user);
    }),
  );
}

const setModerator = (isModerator: UserRow['isModerator']) => async (email: string) => {
  await changeAccount(email, (work, user) => updateUser(work, user, { isModerator }));
  console.log(`${email} is ${isModerator ? 'now' : 'no longer'} a moderator`);
};

// The password is made here, since one given as an argument would stay in the shell's history.
async function resetPassword(email: string) {
  const password = randomBytes(10).toString('hex');
  const passwordHash = await hashPassword(password);
  await changeAccount(email, async (work, user) => {
    await updateUser(work, user, { passwordHash, pushToken: null });
    await endOtherSessions(work, user.id);
  });
  console.log(`${email} is signed out everywhere. New password: ${password}`);
}

export function addAccountCommands(program: Command): void {
  const moderator = program.command('moderator').description('choose who reviews reports');
  moderator.command('grant <email>').description('make an account a moderator').action(setModerator(1));
  moderator
    .command('revoke <email>')
    .description('make it an ordinary account again')
    .action(setModerator(0));

  program
    .command('password')
    .description('help someone who cannot sign in')
    .command('reset <email>')
    .description('print a new password for an account, and end its sessions')
    .action(resetPassword);
}
