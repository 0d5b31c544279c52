import { buildAnomaly, buildCorrectiveAction } from './payloads/anomalies';
import type { TestClient } from './test-client';

/** Adds a corrective action and closes the anomaly, whether or not the server has created it. */
export async function closeAnomaly(manager: TestClient, sourceType: string, sourceId: string) {
  const id = `${sourceType}:${sourceId}`;
  const results = await manager.pushOperations([
    manager.buildOperation('correctiveActions', buildCorrectiveAction(id)),
    manager.buildOperation(
      'anomalies',
      buildAnomaly({ id, sourceType, sourceId, status: 'closed' }),
    ),
  ]);
  expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
}
