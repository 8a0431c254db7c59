/** Yup building blocks that clean what people type and never turn one JSON type into another. */
import { mixed, object, ValidationError } from 'yup';
import type { AnySchema, InferType, ObjectShape } from 'yup';
import { MAX_LENGTH } from './limits';
import { phrase } from './locales/phrase';
import type { Phrase } from './locales/phrase';
import { cleanText, plainCharacters, textFault, textLength } from './text';

/** What a person can get wrong is a phrase. Plain English is for faults that only a program makes. */
export type Fault = Phrase | string;

export const REQUIRED = phrase('validation.required');

export function rawText(clean: (typed: string) => string | null = (typed) => typed) {
  return mixed((value): value is string => typeof value === 'string')
    .typeError('This must be text.')
    .nonNullable('This must be text.')
    .transform((value: unknown) => (typeof value === 'string' ? clean(value) : value));
}

interface TextOptions {
  /** The message for empty text. Without one, empty text is allowed. */
  ifEmpty?: Fault;
  /** A pasted line break becomes a space. */
  oneLine?: boolean;
}

export function text(maxLength: number, { ifEmpty, oneLine }: TextOptions = {}) {
  const clean = (typed: string): string =>
    oneLine ? cleanText(typed).replace(/[\n\t]+/g, ' ') : cleanText(typed);
  return rawText(clean).test((value, { createError }) => {
    const fault = typeof value === 'string' && textFault(value, maxLength);
    if (!fault) return true;
    const message = {
      empty: ifEmpty,
      tooLong: phrase('validation.tooLong', { max: maxLength, length: textLength(value) }),
      control: phrase('validation.control'),
      invisible: phrase('validation.invisible'),
    }[fault];
    return message === undefined || createError({ message });
  });
}

const EMAIL =
  /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+(?:\.[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+)*@(?:[\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

export function email() {
  return rawText(plainCharacters).test({
    message: phrase('validation.notAnEmail'),
    test: (value) => value == null || (value.length <= MAX_LENGTH.email && EMAIL.test(value)),
  });
}

export function choice<Value extends string>(values: readonly Value[]) {
  const message = `Use one of: ${values.join(', ')}.`;
  return mixed((value): value is Value => values.includes(value as Value))
    .typeError(message)
    .nonNullable(message);
}

export function flag() {
  const message = 'Use true or false.';
  return mixed((value): value is boolean => typeof value === 'boolean')
    .typeError(message)
    .nonNullable(message);
}

export function wholeNumber() {
  const message = 'Use a whole number from 0 to 2147483647.';
  return mixed((value): value is number => Number.isInteger(value) && value >= 0 && value < 2 ** 31)
    .typeError(message)
    .nonNullable(message);
}

export function uuid() {
  return rawText((typed) => typed.toLowerCase()).test({
    message: 'This must be a UUID.',
    test: (value) => value == null || /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/.test(value),
  });
}

/** Unknown fields are refused: a misspelt `privateMode` must not pass for a saved one. */
export function record<Shape extends ObjectShape>(shape: Shape) {
  const message = 'This must be a JSON object.';
  const isKnown = (key: string): boolean => Object.hasOwn(shape, key);
  const isPlain = (value: unknown): value is object =>
    typeof value === 'object' && value !== null && !Array.isArray(value);
  return (
    object(shape)
      .typeError(message)
      .nonNullable(message)
      // Yup looks keys up on its shape's prototype too, so `constructor` must not reach it.
      .transform((value: unknown) =>
        isPlain(value)
          ? Object.fromEntries(Object.entries(value).filter(([key]) => isKnown(key)))
          : value,
      )
      .test((_value, { originalValue, createError, path }) => {
        const unknown = Object.keys(originalValue ?? {}).find((key) => !isKnown(key));
        if (unknown === undefined) return true;
        const field = unknown.slice(0, 40);
        return createError({
          path: path ? `${path}.${field}` : field,
          message: 'This field cannot be set here.',
        });
      })
  );
}

export type Checked<Value> = { value: Value } | { fields: Record<string, Fault> };

/** The cleaned value, or the first message for each refused field by its dotted path. */
export function check<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): Checked<InferType<Schema>> {
  try {
    return { value: schema.validateSync(input, { abortEarly: false, disableStackTrace: true }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = new Map<string, Fault>();
    for (const { path = '', message } of error.inner) {
      if (!fields.has(path)) fields.set(path, message);
    }
    return { fields: Object.fromEntries(fields) };
  }
}
