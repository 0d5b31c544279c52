import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { ApiError, type ErrorCode } from './api-error';
import type { ErrorResponseDto } from './dto/error-response.dto';

const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  [HttpStatus.BAD_REQUEST]: 'INVALID_INPUT',
  [HttpStatus.NOT_FOUND]: 'NOT_FOUND',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'PAYLOAD_TOO_LARGE',
  [HttpStatus.TOO_MANY_REQUESTS]: 'TOO_MANY_REQUESTS',
  [HttpStatus.SERVICE_UNAVAILABLE]: 'SERVICE_UNAVAILABLE',
};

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
  return new ApiError('INTERNAL_ERROR', 'Internal server error');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const error = toApiError(exception);
    if (error.errorCode === 'INTERNAL_ERROR') {
      this.logger.error(exception);
    }
    const body: ErrorResponseDto = {
      statusCode: error.getStatus(),
      errorCode: error.errorCode,
      message: error.message,
    };
    host.switchToHttp().getResponse<Response>().status(body.statusCode).json(body);
  }
}
