import { deepStrictEqual } from 'node:assert';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import { HISTORY_TABLES } from '../../../domain/tables';
import type { PullPage, RowLists } from '../../../services/api/types';
import { StorageError } from '../../../services/storage/JsonStorage';
import type { RowChange } from '../../../services/sync/pendingOp';
import type { HeadlessPhone } from './HeadlessPhone';

function assertSameRows(actual: { id: string }[], expected: { id: string }[]) {
  deepStrictEqual(sortBy(actual, 'id'), sortBy(expected, 'id'));
}

async function assertPhoneMatchesServer(phone: HeadlessPhone, serverRows: RowLists) {
  const { rowStorage } = phone.user;
  deepStrictEqual(phone.records.queue, []);
  deepStrictEqual(
    phone.device.reportedErrors.filter(
      error => !(error instanceof StorageError && error.kind === 'write'),
    ),
    [],
  );
  for (const table of HISTORY_TABLES) {
    assertSameRows(phone.records.allRows[table], serverRows[table]);
    assertSameRows(await rowStorage.readDays(table, rowStorage.listDays(table)), serverRows[table]);
  }
}

function assertEachRecordExistsOnce(changes: RowChange[], serverRows: RowLists) {
  const pickAuthorship = ({ id, userId }) => ({ id, userId });
  assertSameRows(
    [...serverRows.tempReadings, ...serverRows.labelPhotos, ...serverRows.correctiveActions].map(
      pickAuthorship,
    ),
    changes
      .filter(change => change.action === 'create' && change.table !== 'equipment')
      .map(change => pickAuthorship(change.payload)),
  );
}

function assertEachAlertHasOneAnomaly({ tempReadings, anomalies }: RowLists) {
  for (const { id } of tempReadings.filter(reading => reading.tempC > 4)) {
    deepStrictEqual(anomalies.filter(anomaly => anomaly.sourceId === id).length, 1);
  }
}

function assertEachVersionIsAudited(
  changes: RowChange[],
  { tempReadings, auditEntries }: RowLists,
) {
  const keptVersions = [
    ...tempReadings,
    ...auditEntries.flatMap(entry => [entry.before, entry.after]),
  ];
  const savedVersions = changes
    .filter(change => change.table === 'tempReadings')
    .map(change => change.payload);
  deepStrictEqual(
    difference(
      savedVersions.map(row => row.comment),
      keptVersions.map(row => row.comment),
    ),
    [],
  );
  deepStrictEqual(
    auditEntries.map(entry => entry.reason).sort(),
    changes.flatMap(change => change.editReason ?? []).sort(),
  );
}

async function assertEachPhotoIsShared(phones: HeadlessPhone[], { labelPhotos }: RowLists) {
  deepStrictEqual(
    labelPhotos.filter(label => label.uploadState !== 'uploaded'),
    [],
  );
  for (const [index, phone] of phones.entries()) {
    const otherPhone = phones[(index + 1) % phones.length];
    for (const [photoKey, content] of phone.confirmedPhotos) {
      deepStrictEqual(await otherPhone.readPhoto(photoKey), content);
    }
  }
}

/** Checks that nothing confirmed was lost, duplicated or attributed to another user. */
export async function assertInvariants(phones: HeadlessPhone[]) {
  const page = await phones[0].user.api.sendRequest<PullPage>({
    url: '/sync',
    params: { since: 0 },
  });
  const changes = phones.flatMap(phone => phone.confirmedChanges);
  for (const phone of phones) {
    await assertPhoneMatchesServer(phone, page.changes);
  }
  assertEachRecordExistsOnce(changes, page.changes);
  assertEachAlertHasOneAnomaly(page.changes);
  assertEachVersionIsAudited(changes, page.changes);
  await assertEachPhotoIsShared(phones, page.changes);
}
