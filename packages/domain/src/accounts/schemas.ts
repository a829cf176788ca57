import { z } from 'zod';
import { email, requiredText, timeZone } from '../fields';
import { toAsciiDigits } from '../text';

export const language = z.enum(['en', 'ar']);
export type Language = z.infer<typeof language>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until the person, or an invite, gives one. */
  name: z.string(),
  phone: z.string().nullable(),
  photoId: z.string().nullable(),
  timeZone: z.string(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const codeRequest = z.object({ email, language: language.default('en') });

/** What a client may say about itself when it signs in, whichever way it does. */
export const signInOptions = z.object({
  /** Asks for the refresh token as an HttpOnly cookie instead of in the reply. */
  useCookie: z.boolean().optional(),
  deviceName: requiredText(100).optional(),
});
export type SignInOptions = z.infer<typeof signInOptions>;

export const shortCodeDigits = 6;
/** An address gets these after many wrong guesses or requests. */
export const longCodeDigits = 20;

export const codeVerification = signInOptions.extend({
  email,
  code: z
    .string()
    .max(60)
    .overwrite((typed) => toAsciiDigits(typed).replace(/[\s-]/g, ''))
    .regex(new RegExp(`^(\\d{${shortCodeDigits}}|\\d{${longCodeDigits}})$`), 'not_a_code'),
});

export const refreshRequest = z.object({ refreshToken: z.string().max(200).optional() });

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: userSchema,
});
export type Tokens = z.infer<typeof tokensSchema>;

/** Keeps the digits and a leading plus of what was typed. Empty text removes the number. */
export const phone = z
  .string()
  .max(40)
  .overwrite((typed) => toAsciiDigits(typed).replace(/[\s().-]/g, ''))
  .regex(/^(\+?\d{5,17})?$/, 'not_a_phone');

export const accountChanges = z
  .object({ name: requiredText(100), phone: phone.nullable(), timeZone })
  .partial();
export type AccountChanges = z.infer<typeof accountChanges>;

/** A session, as its owner sees it. */
export const deviceSchema = z.object({
  id: z.string(),
  deviceName: z.string().nullable(),
  createdAt: z.string(),
  refreshedAt: z.string(),
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;
