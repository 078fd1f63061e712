import * as z from 'zod';
import { newPasswordField, signInSchema, signUpSchema } from './accounts';
import { textField } from './fields';

export const identitySchema = signUpSchema.pick({ displayName: true, accountType: true });
export type Identity = z.infer<typeof identitySchema>;

/** A new user adds a name and a type. One whose address already has a password account adds that password. */
export const googleSignInSchema = identitySchema.partial().extend({
  idToken: textField('Google ID token', 1, 8192),
  password: signInSchema.shape.password.optional(),
});
export type GoogleSignIn = z.infer<typeof googleSignInSchema>;

/** The error codes with which the server asks for those. */
export const GOOGLE_NEEDS = { identity: 'identity_needed', password: 'password_needed' } as const;

/** An account made with Google has no current password to give. */
export const passwordChangeSchema = z.object({
  currentPassword: signInSchema.shape.password.optional(),
  newPassword: newPasswordField,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
