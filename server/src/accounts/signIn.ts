import { hash, verify } from '@node-rs/argon2';
import type { Session, SignIn, SignUp } from '@contract/accounts';
import type { Context, Scope } from '../context';
import { Refusal, invalid } from '../http/failure';
import { startSession } from './sessions';
import { createUser, toMe } from './users';

const findByEmail = ({ db }: Scope, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export async function signUp(context: Context, { password, ...details }: SignUp): Promise<Session> {
  const passwordHash = await hash(password);
  return context.write(async (work) => {
    if (await findByEmail(work, details.email)) {
      throw invalid({ email: 'That e-mail address already has an account. Sign in instead' });
    }
    const user = await createUser(work, { ...details, passwordHash });
    return { token: await startSession(work, user.id), user: toMe(user) };
  });
}

export async function signIn(context: Context, { email, password }: SignIn): Promise<Session> {
  const user = await findByEmail(context, email);
  // Hashing for an unknown address too keeps the time taken from telling which part was wrong.
  const matches = user?.passwordHash
    ? await verify(user.passwordHash, password)
    : await hash(password).then(() => false);
  if (!user || !matches)
    throw new Refusal(401, 'wrong_credentials', 'The e-mail address or the password is wrong');
  return { token: await context.write((work) => startSession(work, user.id)), user: toMe(user) };
}
