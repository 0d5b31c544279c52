import { applyDecorators } from '@nestjs/common';
import { Transform, type TransformFnParams } from 'class-transformer';
import { IsOptional } from 'class-validator';

/** Reads the raw input, because the property's other transforms can turn an invalid value into ''. */
function toNullIfBlank({ obj: input, key, value }: TransformFnParams): unknown {
  return typeof input[key] === 'string' && input[key].trim() === '' ? null : value;
}

/** Accepts an absent or null value, and reads a blank string as null. */
export function IsOptionalString(): PropertyDecorator {
  return applyDecorators(Transform(toNullIfBlank), IsOptional());
}
