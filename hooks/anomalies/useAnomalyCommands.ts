import { getAnomalyId } from '../../domain/anomaly';
import { OPEN_ANOMALY_STATE } from '../../domain/anomalyState';
import type { Anomaly, CorrectiveAction } from '../../services/api/types';
import { buildCreation, buildEdit, buildTransition } from '../../services/sync/pendingOp';
import { useAppServices, useUserServices } from '../useServices';

export type CorrectiveActionInput = Pick<CorrectiveAction, 'type' | 'description' | 'photoKey'>;
type ReportInput = Pick<Anomaly, 'title' | 'description'>;

export function useAnomalyCommands() {
  const { clock } = useAppServices();
  const { writer, userId } = useUserServices();

  /** Each anomaly gets its own row, so correcting or deleting one leaves the others intact. */
  function addAction(anomalyIds: string[], input: CorrectiveActionInput): Promise<void> {
    const at = clock.getNow();
    return writer.saveChanges(
      anomalyIds.map(anomalyId =>
        buildCreation('correctiveActions', {
          ...writer.createRowMetadata(),
          ...input,
          anomalyId,
          at,
          userId,
        }),
      ),
    );
  }

  function editAction(
    action: CorrectiveAction,
    input: CorrectiveActionInput,
    editReason: string,
  ): Promise<void> {
    return writer.saveChanges([buildEdit('correctiveActions', action, input, editReason)]);
  }

  function closeAnomalies(anomalies: Anomaly[]): Promise<void> {
    const closedAt = clock.getNow();
    return writer.saveChanges(
      anomalies.map(anomaly =>
        buildTransition('anomalies', anomaly, { status: 'closed', closedAt, closedBy: userId }),
      ),
    );
  }

  /** Opens an anomaly that has no source record, and resolves with its id. */
  async function addReport(input: ReportInput): Promise<string> {
    const metadata = writer.createRowMetadata();
    const id = getAnomalyId('manual', metadata.id);
    await writer.saveChanges([
      buildCreation('anomalies', {
        ...metadata,
        ...input,
        ...OPEN_ANOMALY_STATE,
        id,
        sourceType: 'manual',
        sourceId: metadata.id,
        equipmentId: null,
        openedAt: metadata.createdAt,
        userId,
      }),
    ]);
    return id;
  }

  function editReport(report: Anomaly, input: ReportInput, editReason: string): Promise<void> {
    return writer.saveChanges([buildEdit('anomalies', report, input, editReason)]);
  }

  return { addAction, editAction, closeAnomalies, addReport, editReport };
}
