// Google's sign-in package is for phones. A browser signs in with a password.
export const canUseGoogle = (): boolean => false;
export const askGoogleForIdToken = (): Promise<string | null> => Promise.resolve(null);
