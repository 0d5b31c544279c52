import { isUseByValid } from '@domain/label';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Photo } from '../media/entities/photo.entity';
import {
  HandlesTable,
  type RowChange,
  type TableHandler,
  type WriteEvaluator,
} from '../sync/table-handler';
import { assertCanEdit } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import { labelPhotoPayloadSchema, type LabelPhotoPayloadDto } from './dto/label-photo-payload.dto';
import { LabelPhoto } from './entities/label-photo.entity';

@Injectable()
@HandlesTable()
export class LabelsService implements TableHandler<LabelPhoto, LabelPhotoPayloadDto> {
  readonly table = 'labelPhotos';
  readonly entity = LabelPhoto;
  readonly payloadSchema = labelPhotoPayloadSchema;

  async createEvaluator(
    transaction: WriteTransaction,
    payloads: LabelPhotoPayloadDto[],
  ): Promise<WriteEvaluator<LabelPhoto, LabelPhotoPayloadDto>> {
    const photosByKey = await transaction.findRows(
      Photo,
      payloads.map(payload => payload.photoKey),
    );
    return write => {
      assertCanEdit(write);
      const { product, producedOn, useBy, photoKey, lot = null } = write.payload;
      if (!isUseByValid({ producedOn, useBy })) {
        throw new ApiError(
          'USE_BY_BEFORE_PRODUCTION',
          `useBy ${useBy} must not precede producedOn ${producedOn}`,
        );
      }
      const uploadState = photosByKey.has(photoKey) ? 'uploaded' : 'pending';
      const userId = write.current?.userId ?? write.user.id;
      return { fields: { product, producedOn, useBy, lot, photoKey, uploadState, userId } };
    };
  }

  /** Leaves updatedAt unchanged, so an upload never wins over a user's edit. */
  async markUploaded(transaction: WriteTransaction, photoKey: string): Promise<void> {
    const labels = await transaction
      .createQuery(LabelPhoto)
      .andWhere({ photoKey, uploadState: 'pending' })
      .getMany();
    const changes = labels.map((before): RowChange<LabelPhoto> => ({
      before,
      after: { ...before, uploadState: 'uploaded' },
    }));
    await transaction.saveChanges(this, 'transition', changes);
  }
}
