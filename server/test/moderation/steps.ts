import { bodyOf, signUp } from '../support/apiClient';
import { runCommand } from '../support/serverProcess';

export const reportOf = (target, details = {}) => ({
  targetType: 'title' in target ? 'show' : 'user',
  targetId: target.id,
  reason: 'spam',
  ...details,
});

/** Reports a show or an account from new accounts, and returns the reports. Three hide a show. */
export async function reportFromStrangers(server, target, count = 3) {
  const reports = [];
  while (reports.length < count) {
    const stranger = await signUp(server);
    reports.push(bodyOf(await stranger.post('/reports', reportOf(target))));
  }
  return reports;
}

export async function signUpModerator(server) {
  const account = await signUp(server, 'fan', { displayName: 'A moderator' });
  const { code, stderr } = await runCommand(['moderator', 'grant', account.email], server.env);
  if (code !== 0) throw new Error(stderr);
  return account;
}
