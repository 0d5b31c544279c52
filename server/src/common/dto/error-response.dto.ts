import type { ErrorCode } from '../api-error';

export class ErrorResponseDto {
  statusCode!: number;
  errorCode!: ErrorCode;
  message!: string;
}
