import { hash, verify } from '@node-rs/argon2';
import type { PasswordChange } from '@contract/credentials';
import type { Context, Work } from '../context';
import { invalid } from '../http/failure';
import { endOtherSessions } from './sessions';
import type { Viewer } from './sessions';
import type { UserRow } from './tables';
import { findUsers, requireUser, updateUser } from './users';

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

export async function isPasswordOf(user: UserRow | undefined, password: string): Promise<boolean> {
  if (user?.passwordHash) return verify(user.passwordHash, password.normalize());
  // Hashing anyway keeps the time taken from telling whether the account exists.
  await hashPassword(password);
  return false;
}

/** A password is checked outside the write, since that is slow. This finds the account if it still has that one. */
export async function withSamePassword(work: Work, checked: UserRow): Promise<UserRow | undefined> {
  const user = (await findUsers(work, [checked.id])).get(checked.id);
  return user?.passwordHash === checked.passwordHash ? user : undefined;
}

export async function changePassword(
  context: Context,
  viewer: Viewer,
  change: PasswordChange,
): Promise<void> {
  const wrongPassword = invalid({ currentPassword: 'That is not your current password' });
  const checked = await requireUser(context, viewer.id);
  if (checked.passwordHash && !(await isPasswordOf(checked, change.currentPassword ?? '')))
    throw wrongPassword;

  const passwordHash = await hashPassword(change.newPassword);
  await context.write(async (work) => {
    const user = await withSamePassword(work, checked);
    if (!user) throw wrongPassword;
    await updateUser(work, user, { passwordHash });
    await endOtherSessions(work, user.id, viewer.tokenHash);
  });
}
