import { z } from 'zod';

import { addressSchema, emptySchema, instantSchema } from './fields';
import type { RouteDefinitions } from './route-definition';
import {
  assertionSchema,
  creationOptionsSchema,
  registrationSchema,
  requestOptionsSchema,
} from './webauthn';

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // Intl also accepts offsets such as +05:07, whose midnight is not on a quarter hour.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

export const kycStatusSchema = z.enum(['none', 'pending', 'approved', 'rejected']);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .regex(
    /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u,
    'Enter an email address such as name@example.com.',
  );

const profileSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  country: z.string().nullable(),
  timeZone: z.string(),
  kycStatus: kycStatusSchema,
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
  wallet: z.object({ chainId: z.int(), address: addressSchema }),
  passkeys: z.object({ rpId: z.string(), credentialIds: z.array(z.string()) }),
});

const sessionSchema = z.object({
  token: z.string(),
  expiresAt: instantSchema,
  user: profileSchema,
});

export const accountRoutes = {
  'POST /auth/register/options': {
    summary: 'Start creating an account',
    access: 'public',
    response: creationOptionsSchema,
  },
  'POST /auth/register/verify': {
    summary: 'Create an account from a new passkey',
    access: 'public',
    body: z.object({
      registration: registrationSchema,
      timeZone: z
        .string()
        .trim()
        .max(64)
        .refine(isTimeZone, 'Use a time zone name such as Europe/Paris.'),
    }),
    response: sessionSchema,
  },
  'POST /auth/login/options': {
    summary: 'Start signing in',
    access: 'public',
    response: requestOptionsSchema,
  },
  'POST /auth/login/verify': {
    summary: 'Sign in with a passkey',
    access: 'public',
    body: z.object({ assertion: assertionSchema }),
    response: sessionSchema,
  },
  'POST /auth/logout': {
    summary: 'End the current session',
    access: 'user',
    response: emptySchema,
  },
  'GET /me': {
    summary: 'Read the profile',
    access: 'user',
    response: profileSchema,
  },
  'PATCH /me': {
    summary: 'Set or remove the email address',
    access: 'user',
    body: z.object({ email: emailSchema.nullable() }),
    response: profileSchema,
  },
} as const satisfies RouteDefinitions;

export type KycStatus = z.infer<typeof kycStatusSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type SessionGrant = z.infer<typeof sessionSchema>;
