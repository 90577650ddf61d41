/** Users, sign-up, sign-in and tokens. */
import * as z from 'zod';
import { defineEndpoints } from './endpoint';
import {
  createNameSchema,
  IdSchema,
  limitLength,
  reportFieldError,
  TimeZoneSchema,
} from './fields';
import { LIMITS } from './limits';
import { normalizeCode, normalizeDigits, normalizeName } from './text/normalize';

export const ROLES = ['teacher', 'student'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UserSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  fullName: z.string(),
  alias: z.string(),
  language: z.enum(LANGUAGES),
  pushEnabled: z.boolean(),
  timeZone: z.string(),
  createdAt: z.string(),
});
export type User = z.infer<typeof UserSchema>;

export const TokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Accepted by `signOut` in place of a refresh token. It grants nothing else. */
  signOutToken: z.string(),
  user: UserSchema,
});
export type Tokens = z.infer<typeof TokensSchema>;

const EmailFormatSchema = z.email().max(254);

export const EmailSchema = z
  .string()
  .overwrite(text => normalizeDigits(normalizeName(text)).toLowerCase())
  .refine(text => text !== '', reportFieldError({ reason: 'required' }))
  .refine(
    text => EmailFormatSchema.safeParse(text).success,
    reportFieldError({ reason: 'invalid_email' })
  );

export const NewPasswordSchema = limitLength(z.string(), LIMITS.passwordLength);
export const CurrentPasswordSchema = limitLength(z.string(), { ...LIMITS.passwordLength, min: 1 });
const AliasSchema = createNameSchema(LIMITS.aliasLength);

export const SignUpSchema = z.object({
  email: EmailSchema,
  password: NewPasswordSchema,
  role: z.enum(ROLES),
  fullName: createNameSchema(LIMITS.fullNameLength),
  alias: AliasSchema,
  language: z.enum(LANGUAGES),
  timeZone: TimeZoneSchema.default('UTC'),
});
export type SignUp = z.infer<typeof SignUpSchema>;

export const ChallengeSchema = z.object({ challengeId: z.string() });

export const ChallengeAnswerSchema = z.object({
  challengeId: IdSchema,
  code: z
    .string()
    .overwrite(normalizeCode)
    .refine(code => /^\d{6}$/.test(code), reportFieldError({ reason: 'invalid_code' })),
});
export type ChallengeAnswer = z.infer<typeof ChallengeAnswerSchema>;

export const SignInSchema = z.object({ email: EmailSchema, password: CurrentPasswordSchema });
export type SignIn = z.infer<typeof SignInSchema>;

export const PasswordResetRequestSchema = z.object({
  email: EmailSchema,
  /** The language of the mail. */
  language: z.enum(LANGUAGES).default('en'),
});
export type PasswordResetRequest = z.infer<typeof PasswordResetRequestSchema>;

export const PasswordResetSchema = ChallengeAnswerSchema.extend({ password: NewPasswordSchema });
export type PasswordReset = z.infer<typeof PasswordResetSchema>;

export const AccountDeletionSchema = z.object({ password: CurrentPasswordSchema });

const RefreshTokenSchema = z.object({ refreshToken: z.string().min(1) });

export const ProfileUpdateSchema = z
  .object({
    alias: AliasSchema,
    language: z.enum(LANGUAGES),
    pushEnabled: z.boolean(),
    timeZone: TimeZoneSchema,
  })
  .partial();
export type ProfileUpdate = z.infer<typeof ProfileUpdateSchema>;

export const accountEndpoints = defineEndpoints({
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Start a sign-up and mail its verification code',
    auth: 'none',
    body: SignUpSchema,
    response: ChallengeSchema,
  },
  verifySignUp: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Complete a sign-up with the mailed code',
    auth: 'none',
    body: ChallengeAnswerSchema,
    response: TokensSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with e-mail address and password',
    auth: 'none',
    body: SignInSchema,
    response: TokensSchema,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/password/forgot',
    summary: 'Mail a password reset code, if the address has an account',
    auth: 'none',
    body: PasswordResetRequestSchema,
    response: ChallengeSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password/reset',
    summary: 'Set a new password with the mailed code, and end every other session',
    auth: 'none',
    body: PasswordResetSchema,
    response: TokensSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    auth: 'none',
    body: RefreshTokenSchema,
    response: TokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session of a refresh token',
    auth: 'none',
    body: RefreshTokenSchema,
  },
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: "Get the caller's profile",
    response: UserSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: "Update the caller's profile",
    body: ProfileUpdateSchema,
    response: UserSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: "Delete the caller's account, which must own no room",
    body: AccountDeletionSchema,
  },
});
