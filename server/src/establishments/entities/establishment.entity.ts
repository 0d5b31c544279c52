import { ApiHideProperty } from '@nestjs/swagger';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { RevisionColumn } from '../../database/columns';
import { SyncedRow } from '../../sync/entities/synced-row.entity';

@Entity('establishments')
export class Establishment extends SyncedRow {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @Column('text')
  timezone!: string;

  /** Always stored; null in the rows that staff pull. */
  @Column('text', { unique: true })
  inviteCode!: string | null;

  @Column('text', { nullable: true })
  address!: string | null;

  @Column('text', { nullable: true })
  siret!: string | null;

  @Column('double precision')
  hotServiceMinC!: number;

  @Column('double precision')
  coldServiceMaxC!: number;

  @Column('double precision')
  chilledMaxC!: number;

  @Column('double precision')
  frozenMaxC!: number;

  @Column('double precision')
  highlyPerishableMaxC!: number;

  @Column('double precision')
  produceMaxC!: number;

  /** The greatest revision of any row of this establishment. */
  @ApiHideProperty()
  @RevisionColumn({ select: false, default: 0 })
  lastRevision?: number;
}
