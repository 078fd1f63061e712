import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { emailField } from '@contract/accounts';
import { Refusal } from '../http/failure';

const KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({ sub: z.string().min(1), email: emailField, email_verified: z.literal(true) });

export interface GoogleAccount {
  googleId: string;
  email: string;
}

const rejected = (message: string) => new Refusal(401, 'google_rejected', message);

/** Makes the check of Google ID tokens. Google's keys are fetched when first needed, and kept. */
export function googleTokenChecker(clientIds: string[]): (idToken: string) => Promise<GoogleAccount> {
  const googleKeys = createRemoteJWKSet(new URL(KEYS_URL));
  const findKey: JWTVerifyGetKey = (header, token) =>
    googleKeys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new Refusal(503, 'unavailable', 'The server could not reach Google. Try again in a moment');
    });

  return async (idToken) => {
    if (clientIds.length === 0) throw rejected('This server has no Google sign-in. Use an e-mail address');
    const expected = { algorithms: ['RS256'], issuer: ISSUERS, audience: clientIds, requiredClaims: ['exp'] };
    const { payload } = await jwtVerify(idToken, findKey, expected).catch((error: unknown) => {
      throw error instanceof errors.JOSEError
        ? rejected('Google did not confirm that sign-in. Try again')
        : error;
    });
    const claims = claimsSchema.safeParse(payload).data;
    if (!claims) throw rejected('That Google account has no verified e-mail address');
    return { googleId: claims.sub, email: claims.email };
  };
}
