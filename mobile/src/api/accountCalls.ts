import type { Me, MeChanges, Session, SignIn, SignUp } from '@contract/accounts';
import { callApi } from './client';

export const signUp = (body: SignUp) => callApi<Session>('POST', '/auth/signup', { body });
export const signIn = (body: SignIn) => callApi<Session>('POST', '/auth/login', { body });
export const fetchMe = (signal: AbortSignal) => callApi<Me>('GET', '/me', { signal });
export const changeMe = (body: MeChanges) => callApi<Me>('PATCH', '/me', { body });
