import { normalizeSiret, SIRET_PATTERN } from '@domain/siret';
import { isTimeZone } from 'class-validator';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

/** An absent optional field keeps its stored value. */
export const establishmentPayloadSchema = rowPayloadSchema.extend({
  id: z.uuid(),
  name: fields.name,
  timezone: fields.shortText.refine(isTimeZone, 'must be an IANA time zone'),
  address: fields.allowBlank(fields.longText),
  siret: fields.allowBlank(
    z.string().overwrite(normalizeSiret).regex(SIRET_PATTERN, 'must have 14 digits'),
  ),
  hotServiceMinC: fields.temperature.nullish(),
  coldServiceMaxC: fields.temperature.nullish(),
  chilledMaxC: fields.temperature.nullish(),
  frozenMaxC: fields.temperature.nullish(),
  highlyPerishableMaxC: fields.temperature.nullish(),
  produceMaxC: fields.temperature.nullish(),
});

export type EstablishmentPayloadDto = z.infer<typeof establishmentPayloadSchema>;
