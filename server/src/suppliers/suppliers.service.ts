import { Injectable } from '@nestjs/common';
import { HandlesTable, type TableHandler, type WriteEvaluator } from '../sync/table-handler';
import { assertManager } from '../sync/write-rules';
import { supplierPayloadSchema, type SupplierPayloadDto } from './dto/supplier-payload.dto';
import { Supplier } from './entities/supplier.entity';

@Injectable()
@HandlesTable()
export class SuppliersService implements TableHandler<Supplier, SupplierPayloadDto> {
  readonly table = 'suppliers';
  readonly entity = Supplier;
  readonly payloadSchema = supplierPayloadSchema;

  createEvaluator(): WriteEvaluator<Supplier, SupplierPayloadDto> {
    return ({ payload, current, user }) => {
      if (current) {
        assertManager(user);
      }
      const { name, category, archived, contact = null } = payload;
      return { fields: { name, category, contact, archived } };
    };
  }
}
