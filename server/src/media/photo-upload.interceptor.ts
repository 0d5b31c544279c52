import { MAX_ID_LENGTH, MAX_PHOTO_BYTES } from '@domain/limits';
import {
  Injectable,
  PayloadTooLargeException,
  type CallHandler,
  type ExecutionContext,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Observable } from 'rxjs';
import { ApiError } from '../common/api-error';

const MULTIPART_LIMITS = {
  fileSize: MAX_PHOTO_BYTES,
  files: 1,
  fields: 5,
  fieldSize: 2 * MAX_ID_LENGTH,
};

/** Parses the multipart body of POST /media. Any body that it cannot parse is the client's error. */
@Injectable()
export class PhotoUploadInterceptor extends FileInterceptor('file', { limits: MULTIPART_LIMITS }) {
  override async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      throw error instanceof PayloadTooLargeException
        ? new ApiError('PHOTO_TOO_LARGE', `file must not exceed ${MAX_PHOTO_BYTES} bytes`)
        : new ApiError('INVALID_INPUT', `multipart body is invalid: ${String(error)}`);
    }
  }
}
