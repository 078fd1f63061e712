import * as z from 'zod';
import { ageLimitField, blankAsNull, clockField, httpsUrlField, idField, textField } from './fields';
import { instagramHandleField } from './handles';
import { placeSchema } from './places';

export const ACCOUNT_TYPES = ['fan', 'band', 'venue'] as const;
export const accountTypeSchema = z.enum(ACCOUNT_TYPES, 'Choose fan, band or venue');
export type AccountType = z.infer<typeof accountTypeSchema>;

/** Bands and venues post shows, and can be followed. */
export const isPoster = ({ accountType }: { accountType: AccountType }): boolean => accountType !== 'fan';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const REMINDER_LEADS = [60, 180, 1440] as const;
const themeField = z.enum(THEME_CHOICES, 'Choose system, light or dark');
const reminderLeadField = z.literal(REMINDER_LEADS, 'Choose 60, 180 or 1440 minutes');

/** An account as a row in a list. */
export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  accountType: accountTypeSchema,
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

/** An account as other users see it. A venue's place is given only once its owner calls it public. */
export const profileSchema = personSchema.extend({
  bio: z.string(),
  homeCity: z.string(),
  instagramHandle: z.string().nullable(),
  spotifyUrl: z.string().nullable(),
  place: placeSchema.nullable(),
  usualStartTime: z.string().nullable(),
  ageLimit: z.number().nullable(),
  website: z.string().nullable(),
  accessNote: z.string(),
  createdAt: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

export const meSchema = profileSchema.extend({
  email: z.string(),
  hasPassword: z.boolean(),
  isModerator: z.boolean(),
  pushToken: z.string().nullable(),
  reminderLeadMinutes: reminderLeadField,
  theme: themeField,
  placeId: z.string().nullable(),
  addressIsPublic: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;

export const sessionSchema = z.object({ token: z.string(), user: meSchema });
export type Session = z.infer<typeof sessionSchema>;

export const emailField = textField('E-mail address', 1, 254)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an e-mail address such as name@example.com');

const typedPasswordField = z
  .string('Password is required')
  .max(256, 'Password must be at most 256 characters');
export const newPasswordField = typedPasswordField.min(8, 'Password must be at least 8 characters');
export const PROFILE_LIMITS = { displayName: 40, bio: 300 };
const displayNameField = textField('Display name', 2, PROFILE_LIMITS.displayName);

export const signInSchema = z.object({
  email: emailField,
  password: typedPasswordField.min(1, 'Password is required'),
});
export type SignIn = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailField,
  password: newPasswordField,
  displayName: displayNameField,
  accountType: accountTypeSchema,
});
export type SignUp = z.infer<typeof signUpSchema>;

export const meChangesSchema = z
  .object({
    displayName: displayNameField,
    accountType: accountTypeSchema,
    bio: textField('Bio', 0, PROFILE_LIMITS.bio),
    avatarUrl: blankAsNull(textField('Avatar', 0, 500)),
    homeCity: textField('Home city', 0, 200),
    instagramHandle: instagramHandleField,
    spotifyUrl: httpsUrlField('Artist link'),
    pushToken: blankAsNull(textField('Push token', 0, 4096)),
    reminderLeadMinutes: reminderLeadField,
    theme: themeField,
    placeId: idField.nullable(),
    addressIsPublic: z.boolean('Say whether the address is public'),
    usualStartTime: clockField.nullable(),
    ageLimit: ageLimitField,
    website: httpsUrlField('Website'),
    accessNote: textField('Access note', 0, 300),
  })
  .partial();
export type MeChanges = z.infer<typeof meChangesSchema>;
