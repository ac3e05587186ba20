import { ApiError } from '@common/api/api-error';
import { photoKindSchema, type PersonalDetails, type PhotoKind } from '@common/api/identity.api';

export const STEPS = ['details', 'documentPhoto', 'selfie'] as const;

export type Step = (typeof STEPS)[number];

type FieldRefusal =
  | { step: 'details'; field: keyof PersonalDetails; message: string }
  | { step: PhotoKind; message: string };

const DETAIL_FIELDS = ['fullName', 'birthDate', 'country'] as const;

/** Returns the step whose field the server refused, or undefined if `error` names no field. */
export function findFieldRefusal(error: unknown): FieldRefusal | undefined {
  if (!(error instanceof ApiError)) return undefined;
  const { message } = error;
  const field = DETAIL_FIELDS.find((name) => name === error.field);
  if (field) return { step: 'details', field, message };
  const photoKind = photoKindSchema.safeParse(error.field).data;
  return photoKind && { step: photoKind, message };
}
