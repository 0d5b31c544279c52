import { MAX_BODY_BYTES } from '@domain/limits';
import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { isUnavailableError } from '../database/database-errors';
import { ApiError, type ErrorCode } from './api-error';
import type { ErrorResponseDto } from './dto/error-response.dto';

const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  [HttpStatus.BAD_REQUEST]: 'INVALID_INPUT',
  [HttpStatus.NOT_FOUND]: 'NOT_FOUND',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'PAYLOAD_TOO_LARGE',
  [HttpStatus.TOO_MANY_REQUESTS]: 'TOO_MANY_REQUESTS',
  [HttpStatus.SERVICE_UNAVAILABLE]: 'SERVICE_UNAVAILABLE',
};

/** Express and its body parser report a bad request as an Error with a 4xx status. */
function isMiddlewareError(exception: unknown): exception is Error & { status: number } {
  return (
    exception instanceof Error &&
    'status' in exception &&
    typeof exception.status === 'number' &&
    exception.status < HttpStatus.INTERNAL_SERVER_ERROR
  );
}

function toApiError(exception: unknown): ApiError {
  if (exception instanceof ApiError) {
    return exception;
  }
  if (exception instanceof HttpException) {
    return new ApiError(
      ERROR_CODE_BY_STATUS[exception.getStatus()] ?? 'INTERNAL_ERROR',
      exception.message,
    );
  }
  if (isMiddlewareError(exception)) {
    return exception.status === HttpStatus.PAYLOAD_TOO_LARGE
      ? new ApiError('PAYLOAD_TOO_LARGE', `body must not exceed ${MAX_BODY_BYTES} bytes`)
      : new ApiError('INVALID_INPUT', exception.message);
  }
  if (isUnavailableError(exception)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database is unavailable');
  }
  return new ApiError('INTERNAL_ERROR', 'Internal server error');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const error = toApiError(exception);
    if (error.errorCode === 'INTERNAL_ERROR') {
      this.logger.error(exception);
    } else if (error.errorCode === 'SERVICE_UNAVAILABLE') {
      this.logger.warn(String(exception));
    }
    const body: ErrorResponseDto = {
      statusCode: error.getStatus(),
      errorCode: error.errorCode,
      message: error.message,
    };
    host.switchToHttp().getResponse<Response>().status(body.statusCode).json(body);
  }
}
