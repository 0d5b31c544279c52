import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import type { Instant } from '../../domain/businessDay';
import type { ServiceType } from '../../domain/enums';
import { evaluateTemperature, getServiceLimits } from '../../domain/temperature';
import type { Equipment, TempReading } from '../../services/api/types';
import { buildCreation, buildEdit, type RowChange } from '../../services/sync/pendingOp';
import { useAnomalies } from '../anomalies/useAnomalies';
import { useEquipment } from '../equipment/useEquipment';
import { useEstablishment } from '../useEstablishment';
import { useRows } from '../useRows';
import { useUserServices } from '../useServices';

export interface ReadingInput {
  tempC: number;
  /** null means the time of the save. */
  takenAt: Instant | null;
  comment: string | null;
}

export interface Dish {
  product: string;
  serviceType: ServiceType;
}

type ReadingSubject = Pick<
  TempReading,
  'kind' | 'equipmentId' | 'product' | 'serviceType' | 'minC' | 'maxC'
>;

/** Returns the ids of the readings whose anomaly is open, unsent ones included. */
export function useOpenAlertIds(): Set<string> {
  const anomalies = useAnomalies();
  return useMemo(
    () =>
      new Set(
        anomalies
          .filter(anomaly => anomaly.sourceType === 'temperature' && anomaly.status === 'open')
          .map(anomaly => anomaly.sourceId),
      ),
    [anomalies],
  );
}

/** Returns the service readings of the working set, newest first. */
export function useServiceReadings(): TempReading[] {
  const readings = useRows('tempReadings');
  return useMemo(
    () =>
      orderBy(
        readings.filter(reading => reading.kind === 'service'),
        'takenAt',
        'desc',
      ),
    [readings],
  );
}

/** Returns the name of the dish or of the equipment that reading measures. */
export function useReadingName(reading: TempReading): string {
  const equipment = useEquipment(reading.equipmentId);
  return reading.product ?? equipment?.name ?? 'Équipement supprimé';
}

/** Each command resolves with the saved reading. */
export function useReadingCommands() {
  const { writer, userId } = useUserServices();
  const establishment = useEstablishment();

  async function saveChange(change: RowChange<'tempReadings'>): Promise<TempReading> {
    await writer.saveChanges([change]);
    return change.payload;
  }

  function addReading(subject: ReadingSubject, input: ReadingInput): Promise<TempReading> {
    const metadata = writer.createRowMetadata();
    return saveChange(
      buildCreation('tempReadings', {
        ...metadata,
        ...subject,
        ...input,
        takenAt: input.takenAt ?? metadata.createdAt,
        status: evaluateTemperature(input.tempC, subject),
        userId,
      }),
    );
  }

  function addStorageReading(
    { id, minC, maxC }: Equipment,
    input: ReadingInput,
  ): Promise<TempReading> {
    return addReading(
      { kind: 'storage', equipmentId: id, product: null, serviceType: null, minC, maxC },
      input,
    );
  }

  function addServiceReading(dish: Dish, input: ReadingInput): Promise<TempReading> {
    const limits = getServiceLimits(dish.serviceType, establishment);
    return addReading({ kind: 'service', equipmentId: null, ...dish, ...limits }, input);
  }

  function editReading(
    reading: TempReading,
    input: ReadingInput & Pick<TempReading, 'product'>,
    editReason: string,
  ): Promise<TempReading> {
    const takenAt = input.takenAt ?? reading.takenAt;
    const status = evaluateTemperature(input.tempC, reading);
    return saveChange(
      buildEdit('tempReadings', reading, { ...input, takenAt, status }, editReason),
    );
  }

  return { addStorageReading, addServiceReading, editReading };
}
