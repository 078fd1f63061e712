import type { Me, MeChanges, Session, SignIn, SignUp } from '@contract/accounts';
import type { GoogleSignIn, PasswordChange } from '@contract/credentials';
import { callApi } from './client';

export const signUp = (body: SignUp) => callApi<Session>('POST', '/auth/signup', { body });
export const signIn = (body: SignIn) => callApi<Session>('POST', '/auth/login', { body });
export const signInWithGoogle = (body: GoogleSignIn) => callApi<Session>('POST', '/auth/google', { body });
export const revokeSession = () => callApi('DELETE', '/me/session');

export const fetchMe = (signal: AbortSignal) => callApi<Me>('GET', '/me', { signal });
export const changeMe = (body: MeChanges) => callApi<Me>('PATCH', '/me', { body });
export const changePassword = (body: PasswordChange) => callApi('PUT', '/me/password', { body });
export const deleteMe = () => callApi('DELETE', '/me');
