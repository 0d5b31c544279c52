import { MAX_JSON_DEPTH, MAX_JSON_KEY_COUNT, MAX_JSON_LIST_LENGTH } from '@domain/limits';
import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { ApiError } from './api-error';

function assertAtMost(quantityName: string, quantity: number, maximum: number): void {
  if (quantity > maximum) {
    throw new ApiError('INVALID_INPUT', `${quantityName} must not exceed ${maximum}`);
  }
}

function assertWithinLimits(value: unknown, depth: number): void {
  if (typeof value !== 'object' || value === null) {
    return;
  }
  const children = Object.values(value);
  assertAtMost('nesting depth', depth, MAX_JSON_DEPTH);
  if (Array.isArray(value)) {
    assertAtMost('list length', children.length, MAX_JSON_LIST_LENGTH);
  } else {
    assertAtMost('object key count', children.length, MAX_JSON_KEY_COUNT);
  }
  children.forEach(child => assertWithinLimits(child, depth + 1));
}

/** Runs before ValidationPipe, which recurses on depth and takes quadratic time on an object's keys. */
export class JsonLimitsPipe implements PipeTransform {
  transform(value: unknown, { type }: ArgumentMetadata): unknown {
    if (type === 'body') {
      assertWithinLimits(value, 1);
    }
    return value;
  }
}
