import type { Session } from '@contract/accounts';
import { GOOGLE_NEEDS } from '@contract/credentials';
import type { GoogleSignIn } from '@contract/credentials';
import type { Context } from '../context';
import { Refusal, conflict } from '../http/failure';
import type { GoogleAccount } from './googleTokens';
import { sessionFor, signIn } from './signIn';
import { createUser, findUserBy } from './users';

export async function signInWithGoogle(
  context: Context,
  { googleId, email }: GoogleAccount,
  { displayName, accountType, password }: GoogleSignIn,
): Promise<Session> {
  if (password && !(await findUserBy(context, 'googleId', googleId)))
    return signIn(context, { email, password }, googleId);

  return context.write(async (work) => {
    const linked = await findUserBy(work, 'googleId', googleId);
    if (linked) return sessionFor(work, linked);

    // Anyone can sign up with any address, so Google's word for the address does not prove who made that account.
    const holder = await findUserBy(work, 'email', email);
    if (holder?.passwordHash) {
      const message = 'That e-mail address already has an account. Enter its password to link it';
      throw new Refusal(422, GOOGLE_NEEDS.password, message, { password: message });
    }
    if (holder) throw conflict('address_taken', 'That e-mail address is linked to another Google account');

    if (!displayName || !accountType) {
      throw new Refusal(
        422,
        GOOGLE_NEEDS.identity,
        'A new account needs a display name and an account type',
        {
          ...(!displayName && { displayName: 'Display name is required' }),
          ...(!accountType && { accountType: 'Account type is required' }),
        },
      );
    }
    return sessionFor(work, await createUser(work, { email, googleId, displayName, accountType }));
  });
}
