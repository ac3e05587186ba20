import { z } from 'zod';

import { bytes32Schema } from './fields';

function createBase64UrlSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^[\w-]+$/, 'Use base64url without padding.');
}

const credentialIdSchema = createBase64UrlSchema(1400);
const payloadSchema = createBase64UrlSchema(4096);
const credentialListSchema = z.array(z.object({ id: z.string(), type: z.literal('public-key') }));

export const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: z.literal('public-key'), alg: z.number() })),
  excludeCredentials: credentialListSchema,
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  attestation: z.literal('none'),
  timeout: z.number(),
});

export const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  allowCredentials: credentialListSchema,
  userVerification: z.literal('required'),
  timeout: z.number(),
});

export const registrationSchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: payloadSchema,
    attestationObject: createBase64UrlSchema(16_384),
  }),
});

export const assertionSchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: payloadSchema,
    authenticatorData: payloadSchema,
    signature: payloadSchema,
  }),
});

/** A passkey's assertion over `hashAction(domain, action, { nonce, deadline })`. */
export const authorizationSchema = z.object({
  nonce: bytes32Schema,
  deadline: z.int().positive(),
  assertion: assertionSchema,
});

export type CreationOptions = z.infer<typeof creationOptionsSchema>;
export type RequestOptions = z.infer<typeof requestOptionsSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type Assertion = z.infer<typeof assertionSchema>;
export type Authorization = z.infer<typeof authorizationSchema>;
