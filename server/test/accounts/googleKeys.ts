import { generateKeyPairSync, sign } from 'node:crypto';

export const CLIENT_ID = 'web-client.apps.example';

const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

/** A key set that stands in for Google's, and ID tokens signed with it. */
export function makeGoogleKeys() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keySet = { keys: [{ ...publicKey.export({ format: 'jwk' }), kid: 'one', alg: 'RS256', use: 'sig' }] };

  function idToken(claims = {}, header = {}) {
    const usual = {
      iss: 'https://accounts.google.com',
      aud: CLIENT_ID,
      sub: '1001',
      email: 'listener@example.com',
      email_verified: true,
      exp: Math.floor(Date.now() / 1000) + 3600,
    };
    const content = `${encode({ alg: 'RS256', kid: 'one', ...header })}.${encode({ ...usual, ...claims })}`;
    return `${content}.${sign('sha256', Buffer.from(content), privateKey).toString('base64url')}`;
  }
  return { keySet, idToken };
}
