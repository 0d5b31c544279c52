import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../database/columns';

@Entity('photos')
export class Photo {
  @PrimaryColumn('uuid')
  @ForeignKey('Establishment')
  establishmentId!: string;

  /** The photoKey that records carry. */
  @PrimaryColumn('text')
  id!: string;

  @Column('bytea', { select: false })
  content!: Buffer;

  @InstantColumn()
  createdAt!: string;
}
