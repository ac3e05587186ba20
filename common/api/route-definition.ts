import type { ZodType } from 'zod';

type RouteAccess = 'public' | 'user' | 'staff' | 'cardNetwork';

export type RouteDefinition = {
  summary: string;
  access: RouteAccess;
  /** The route requires an `Idempotency-Key` header, and a repeat returns the first response. */
  idempotent?: true;
  /** The body is sent as multipart/form-data, not JSON. */
  multipart?: true;
  params?: ZodType;
  query?: ZodType;
  body?: ZodType;
  response: ZodType;
};

export type RouteDefinitions = Record<
  `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`,
  RouteDefinition
>;
