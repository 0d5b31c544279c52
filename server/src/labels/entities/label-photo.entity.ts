import { UPLOAD_STATES, type UploadState } from '@domain/enums';
import { Check, Column, Entity, Index } from 'typeorm';
import { References } from '../../database/references';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';

@Entity('label_photos')
@References('User', 'userId')
@Check('"useBy" >= "producedOn"')
@Index(['establishmentId', 'photoKey'])
export class LabelPhoto extends EstablishmentRow {
  @Column('text')
  product!: string;

  @Column('date')
  producedOn!: string;

  @Column('date')
  useBy!: string;

  @Column('text', { nullable: true })
  lot!: string | null;

  @Column('text')
  photoKey!: string;

  @Column('enum', { enum: UPLOAD_STATES })
  uploadState!: UploadState;

  @Column('text')
  userId!: string;
}
