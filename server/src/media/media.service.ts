import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { LabelsService } from '../labels/labels.service';
import { TransactionsService } from '../sync/transactions.service';
import { Photo } from './entities/photo.entity';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function assertJpeg(content: Buffer): void {
  if (content.length === 0) {
    throw new ApiError('INVALID_PHOTO', 'file is missing or empty');
  }
  if (!content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('INVALID_PHOTO', 'file must start with the JPEG signature ffd8ff');
  }
}

@Injectable()
export class MediaService {
  constructor(
    @InjectRepository(Photo) private readonly photos: Repository<Photo>,
    private readonly transactions: TransactionsService,
    private readonly labels: LabelsService,
    private readonly clock: Clock,
  ) {}

  /** Returns the photoKey. A key keeps its first content, so a repeated upload replaces nothing. */
  async storePhoto(
    establishmentId: string,
    content: Buffer,
    requestedKey?: string,
  ): Promise<string> {
    assertJpeg(content);
    const photoKey = requestedKey ?? createHash('sha256').update(content).digest('hex');
    // The insert commits before the establishment's lock is taken, so it delays no other write.
    await this.photos
      .createQueryBuilder()
      .insert()
      .values({ establishmentId, id: photoKey, content, createdAt: this.clock.getNow() })
      .orIgnore()
      .execute();
    await this.transactions.runTransaction(establishmentId, transaction =>
      this.labels.markUploaded(transaction, photoKey),
    );
    return photoKey;
  }

  async readPhoto(establishmentId: string, photoKey: string): Promise<Buffer> {
    const photo = await this.photos.findOne({
      select: { id: true, content: true },
      where: { establishmentId, id: photoKey },
    });
    if (!photo) {
      throw new ApiError('NOT_FOUND', `photoKey ${photoKey} does not exist in this establishment`);
    }
    return photo.content;
  }
}
