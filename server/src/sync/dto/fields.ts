import { WALL_TIME_PATTERN, WEEKDAYS } from '@domain/businessDay';
import {
  MAX_NAME_LENGTH,
  MAX_TEMPERATURE_C,
  MAX_TEXT_LENGTH,
  MIN_TEMPERATURE_C,
} from '@domain/limits';
import { z } from 'zod';
import { ID_PATTERN, STORABLE_TEXT_PATTERN } from '../../common/validators';

// Operations are validated with zod: class-validator and class-transformer take as long per row
// as the database takes to write it.

const YEAR_PATTERN = /^(19|2\d)\d\d-/;

function buildText(maxLength: number) {
  return z
    .string()
    .max(maxLength, `must be shorter than or equal to ${maxLength} characters`)
    .refine(
      value => STORABLE_TEXT_PATTERN.test(value),
      'must be well-formed Unicode text without U+0000',
    );
}

export function buildRequiredText(maxLength: number) {
  return z.string().trim().pipe(buildText(maxLength).min(1, 'must not be blank'));
}

export function buildMeasurement(minimum: number, maximum: number) {
  return z
    .number()
    .min(minimum)
    .max(maximum)
    .refine(value => Math.round(value * 10) / 10 === value, 'must have at most one decimal');
}

/** Makes a string field optional, and reads a blank string as null. */
export function allowBlank(schema: z.ZodType<string>) {
  return z
    .preprocess(
      value => (typeof value === 'string' && value.trim() === '' ? null : value),
      schema.nullable(),
    )
    .optional();
}

export const id = z.string().regex(ID_PATTERN);
export const name = buildRequiredText(MAX_NAME_LENGTH);
export const shortText = buildText(MAX_NAME_LENGTH);
export const longText = buildText(MAX_TEXT_LENGTH);
export const temperature = buildMeasurement(MIN_TEMPERATURE_C, MAX_TEMPERATURE_C);
export const date = z.iso.date().regex(YEAR_PATTERN);
export const wallTime = z.string().regex(WALL_TIME_PATTERN, 'must be a time in HH:mm format');
export const weekdays = z.array(z.literal(WEEKDAYS)).max(WEEKDAYS.length);

/** Accepts an ISO 8601 instant with a UTC offset and normalizes it to `toISOString()` form. */
export const instant = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    ],
    'must be an ISO 8601 instant with a UTC offset',
  )
  .transform(text => new Date(text).toISOString())
  .pipe(z.string().regex(YEAR_PATTERN).meta({ format: 'date-time' }));
