import type { ValidationError } from 'class-validator';
import { ApiError } from './api-error';

function listMessages(errors: ValidationError[]): string[] {
  return errors.flatMap(error => [
    ...Object.values(error.constraints ?? {}),
    ...listMessages(error.children ?? []),
  ]);
}

export function toValidationError(errors: ValidationError[]): ApiError {
  return new ApiError('INVALID_INPUT', listMessages(errors).join('; '));
}
