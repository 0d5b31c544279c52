import { Column, Entity } from 'typeorm';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';

@Entity('suppliers')
export class Supplier extends EstablishmentRow {
  @Column('text')
  name!: string;

  @Column('text')
  category!: string;

  @Column('text', { nullable: true })
  contact!: string | null;

  @Column('boolean')
  archived!: boolean;
}
