import { WALL_TIME_PATTERN, WEEKDAYS } from '@domain/businessDay';
import { MAX_ID_LENGTH, MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '@domain/limits';
import { applyDecorators, type Type as Class } from '@nestjs/common';
import { Exclude, Transform, Type } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsIn,
  isISO8601,
  IsISO8601,
  IsObject,
  Matches,
  Max,
  MaxLength,
  Min,
  ValidateBy,
  ValidateNested,
} from 'class-validator';

/** PostgreSQL stores neither U+0000 nor an unpaired surrogate. */
const STORABLE_TEXT_PATTERN = /^[^\0\p{Surrogate}]*$/u;
const INSTANT_PATTERN = /^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

export function TransformString(transform: (text: string) => string): PropertyDecorator {
  return Transform(({ value }: { value: unknown }) =>
    typeof value === 'string' ? transform(value) : value,
  );
}

@Exclude()
class OpaqueObject {}

/** Keeps a value as received. By default, class-transformer makes a deep copy of it. */
export function SkipTransformation(): PropertyDecorator {
  return applyDecorators(
    Type(() => OpaqueObject),
    Transform(({ obj: source, key }) => source[key]),
  );
}

export function IsId(): PropertyDecorator {
  return Matches(new RegExp(`^[\\w:.-]{1,${MAX_ID_LENGTH}}$`));
}

export function IsText(maxLength: number): PropertyDecorator {
  return applyDecorators(
    MaxLength(maxLength),
    Matches(STORABLE_TEXT_PATTERN, {
      message: '$property must be well-formed Unicode text without U+0000',
    }),
  );
}

export function IsRequiredText(maxLength: number): PropertyDecorator {
  return applyDecorators(
    TransformString(text => text.trim()),
    IsText(maxLength),
    Matches(/\S/, { message: '$property must not be blank' }),
  );
}

/** Accepts an ISO 8601 instant with a UTC offset and normalizes it to `toISOString()` form. */
export function IsInstant(): PropertyDecorator {
  return applyDecorators(
    TransformString(text =>
      INSTANT_PATTERN.test(text) && isISO8601(text, { strict: true })
        ? new Date(text).toISOString()
        : '',
    ),
    Matches(INSTANT_PATTERN, {
      message: '$property must be an ISO 8601 instant with a UTC offset',
    }),
  );
}

export function IsIsoDate(): PropertyDecorator {
  return applyDecorators(Matches(/^(19|2\d)\d\d-\d\d-\d\d$/), IsISO8601({ strict: true }));
}

export function IsWallTime(): PropertyDecorator {
  return Matches(WALL_TIME_PATTERN, { message: '$property must be a time in HH:mm format' });
}

export function IsWeekdayList(): PropertyDecorator {
  return applyDecorators(IsArray(), ArrayMaxSize(WEEKDAYS.length), IsIn(WEEKDAYS, { each: true }));
}

/** Accepts a number from minimum to maximum with at most one decimal. */
export function IsMeasurement(minimum: number, maximum: number): PropertyDecorator {
  return applyDecorators(
    Min(minimum),
    Max(maximum),
    ValidateBy({
      name: 'hasOneDecimal',
      validator: {
        validate: (value: unknown) =>
          typeof value === 'number' && Math.round(value * 10) / 10 === value,
        defaultMessage: () => '$property must have at most one decimal',
      },
    }),
  );
}

export function IsTemperature(): PropertyDecorator {
  return IsMeasurement(MIN_TEMPERATURE_C, MAX_TEMPERATURE_C);
}

export function IsListOf(itemClass: Class, maxLength: number): PropertyDecorator {
  return applyDecorators(
    IsArray(),
    ArrayMaxSize(maxLength),
    IsObject({ each: true }),
    ValidateNested({ each: true }),
    Type(() => itemClass),
  );
}
