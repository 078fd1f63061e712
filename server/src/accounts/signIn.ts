import type { Session, SignIn, SignUp } from '@contract/accounts';
import type { Context, Work } from '../context';
import { Refusal, invalid } from '../http/failure';
import { hashPassword, isPasswordOf, withSamePassword } from './passwords';
import { startSession } from './sessions';
import type { UserRow } from './tables';
import { createUser, findUserBy, toMe, updateUser } from './users';

export const sessionFor = async (work: Work, user: UserRow): Promise<Session> => ({
  token: await startSession(work, user.id),
  user: toMe(user),
});

export async function signUp(context: Context, { password, ...details }: SignUp): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return context.write(async (work) => {
    if (await findUserBy(work, 'email', details.email)) {
      throw invalid({ email: 'That e-mail address already has an account. Sign in instead' });
    }
    return sessionFor(work, await createUser(work, { ...details, passwordHash }));
  });
}

/** With a `googleId`, the right password also links that Google account. */
export async function signIn(
  context: Context,
  { email, password }: SignIn,
  googleId?: string,
): Promise<Session> {
  const wrongCredentials = new Refusal(
    401,
    'wrong_credentials',
    'The e-mail address or the password is wrong',
  );
  const checked = await findUserBy(context, 'email', email);
  if (!(await isPasswordOf(checked, password)) || !checked) throw wrongCredentials;

  return context.write(async (work) => {
    const user = await withSamePassword(work, checked);
    if (!user) throw wrongCredentials;
    return sessionFor(work, googleId ? await updateUser(work, user, { googleId }) : user);
  });
}
