import { z } from 'zod';

import { calculateAge, parseBirthDate } from '../birth-date';
import { getCountryName, isCountryCode } from '../countries';
import type { LocalDate } from '../local-date';
import { kycStatusSchema } from './accounts.api';
import { createTextSchema, instantSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

const MINIMUM_AGE = 18;

const NAME_MESSAGE = 'Enter your name as it appears on your document.';
const COUNTRY_MESSAGE = 'Choose your country.';

const birthDateSchema = z.string('Enter your date of birth.').transform((text, context) => {
  const result = parseBirthDate(text);
  if ('date' in result) return result.date;
  context.addIssue(result.error);
  return z.NEVER;
});

const countrySchema = z
  .string(COUNTRY_MESSAGE)
  .trim()
  .toUpperCase()
  .refine(isCountryCode, { error: COUNTRY_MESSAGE, abort: true });

const detailsInputSchema = z.object({
  fullName: createTextSchema(200, NAME_MESSAGE).regex(/\p{L}/u, NAME_MESSAGE),
  birthDate: birthDateSchema,
  country: countrySchema,
});

/** Every rule on the personal details, for the form and the server. `today` is in the user's time zone. */
export function createPersonalDetailsSchema(
  today: LocalDate,
  servedCountries: string[],
): z.ZodType<PersonalDetails, PersonalDetails> {
  return detailsInputSchema.extend({
    birthDate: birthDateSchema
      .refine((date) => date <= today, { error: 'That date is in the future.', abort: true })
      .refine(
        (date) => calculateAge(date, today) >= MINIMUM_AGE,
        `You must be at least ${MINIMUM_AGE} to verify your identity.`,
      ),
    country: countrySchema.refine((code) => servedCountries.includes(code), {
      error: ({ input }) =>
        `Verification is not available in ${getCountryName(String(input))} yet.`,
    }),
  });
}

function createPhotoSchema(missingMessage: string): z.ZodType<Blob, Blob> {
  return z.instanceof(Blob, { error: missingMessage }).meta({ type: 'string', format: 'binary' });
}

export const photoKindSchema = z.enum(['documentPhoto', 'selfie']);

export const identityCaseSchema = z.object({
  id: z.uuid(),
  status: kycStatusSchema.exclude(['none']),
  details: z.object({ fullName: z.string(), birthDate: z.string(), country: z.string() }),
  rejectReason: z.string().nullable(),
  submittedAt: instantSchema,
  decidedAt: instantSchema.nullable(),
});

const verificationSchema = z.object({
  /** Null until the first submission. */
  latestCase: identityCaseSchema.nullable(),
  servedCountries: z.array(z.string()),
});

export const identityRoutes = {
  'GET /kyc': {
    summary: 'Read the latest identity case and the served countries',
    access: 'user',
    response: verificationSchema,
  },
  'POST /kyc': {
    summary: 'Submit personal details, a document photo and a selfie for review',
    access: 'user',
    multipart: true,
    body: detailsInputSchema.extend({
      documentPhoto: createPhotoSchema('Take a photo of your document.'),
      selfie: createPhotoSchema('Take a selfie.'),
    }),
    response: identityCaseSchema,
  },
} as const satisfies RouteDefinitions;

export type PhotoKind = z.infer<typeof photoKindSchema>;
export type IdentityCase = z.infer<typeof identityCaseSchema>;
export type PersonalDetails = IdentityCase['details'];
export type IdentitySubmission = PersonalDetails & Record<PhotoKind, Blob>;
export type Verification = z.infer<typeof verificationSchema>;
