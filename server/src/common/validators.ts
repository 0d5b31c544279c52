import { MAX_ID_LENGTH } from '@domain/limits';
import { applyDecorators } from '@nestjs/common';
import { Exclude, Transform, Type } from 'class-transformer';
import { Matches, MaxLength } from 'class-validator';

export const ID_PATTERN = new RegExp(`^[\\w:.-]{1,${MAX_ID_LENGTH}}$`);
/** PostgreSQL stores neither U+0000 nor an unpaired surrogate. */
export const STORABLE_TEXT_PATTERN = /^[^\0\p{Surrogate}]*$/u;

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
  return Matches(ID_PATTERN);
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
