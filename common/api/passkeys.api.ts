import { z } from 'zod';

import { bytes32Schema, createTextSchema, idParamsSchema, instantSchema } from './fields';
import type { RouteDefinitions } from './route-definition';
import { authorizationSchema, creationOptionsSchema, registrationSchema } from './webauthn';

export const MAX_PASSKEY_COUNT = 10;

export const passkeyLabelSchema = createTextSchema(40, 'Give this passkey a name.');

const passkeyItemSchema = z.object({
  id: z.uuid(),
  label: z.string(),
  /** Only an active passkey signs. The other two states wait for the chain. */
  status: z.enum(['adding', 'active', 'removing']),
  /** The platform backs the passkey up, so it survives the loss of the device. */
  synced: z.boolean(),
  /** The passkey opened the caller's session, so removing it signs the caller out. */
  current: z.boolean(),
  /** The key was added directly on chain. It controls the account, but cannot sign in. */
  external: z.boolean(),
  publicKey: z.object({ x: bytes32Schema, y: bytes32Schema }),
  createdAt: instantSchema,
  lastUsedAt: instantSchema,
});

const appleAssociationSchema = z.object({
  webcredentials: z.object({ apps: z.array(z.string()) }),
});

const androidAssociationSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.literal('android_app'),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

export const passkeyRoutes = {
  'GET /passkeys': {
    summary: 'List passkeys, oldest first',
    access: 'user',
    response: z.object({ items: z.array(passkeyItemSchema) }),
  },
  'POST /passkeys/options': {
    summary: 'Start adding a passkey',
    access: 'user',
    response: creationOptionsSchema,
  },
  'POST /passkeys': {
    summary: `Add a passkey, signed by an existing one. An account has at most ${MAX_PASSKEY_COUNT}`,
    access: 'user',
    body: z.object({
      label: passkeyLabelSchema,
      registration: registrationSchema,
      authorization: authorizationSchema,
    }),
    response: passkeyItemSchema,
  },
  'DELETE /passkeys/:id': {
    summary: 'Remove a passkey other than the last, and end its sessions',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ authorization: authorizationSchema }),
    response: passkeyItemSchema,
  },
  'GET /.well-known/apple-app-site-association': {
    summary: "Allow the iOS app to use this domain's passkeys",
    access: 'public',
    response: appleAssociationSchema,
  },
  'GET /.well-known/assetlinks.json': {
    summary: "Allow the Android app to use this domain's passkeys",
    access: 'public',
    response: androidAssociationSchema,
  },
} as const satisfies RouteDefinitions;

export type PasskeyItem = z.infer<typeof passkeyItemSchema>;
export type AppleAssociation = z.infer<typeof appleAssociationSchema>;
export type AndroidAssociation = z.infer<typeof androidAssociationSchema>;
