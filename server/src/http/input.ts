import { check } from '@qr-tag/core/fields';
import type { FastifyRequest } from 'fastify';
import type { AnySchema, InferType } from 'yup';
import { badFields, notFound } from '../errors';
import { isId } from '../secrets';

export function parse<Schema extends AnySchema>(
  schema: Schema,
  input: unknown = {},
): InferType<Schema> {
  const checked = check(schema, input);
  if ('fields' in checked) throw badFields(checked.fields);
  return checked.value;
}

export function idOf(request: FastifyRequest): string {
  const { id } = request.params as { id: string };
  if (!isId(id)) throw notFound('record');
  return id;
}

/** A query parameter that is absent, empty, or matches `form`. */
export function parameter(request: FastifyRequest, name: string, form: RegExp): string | null {
  const value = (request.query as Record<string, unknown>)[name];
  if (value === undefined || value === '') return null;
  if (typeof value === 'string' && form.test(value)) return value;
  throw badFields({ [name]: 'This value is not valid.' });
}

export function isSet(request: FastifyRequest, name: string): boolean {
  return parameter(request, name, /^(?:true|false)$/) === 'true';
}

export function bearerOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
