import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import request from 'supertest';
import { buildJpeg, buildLabel } from '../payloads/traceability';
import { waitUntil } from '../wait-until';

const WRITER_COUNT = 4;
const RETRY_DELAY_MS = 20;
const LABELS_PER_PHASE = 100;

/** Returns 180 kB that depend on photoKey. */
export function buildPhoto(photoKey: string) {
  return buildJpeg(photoKey.repeat(5000));
}

/** Concurrent writers of labels and photos. A failed request goes to the next instance, as behind a load balancer. */
export class WriteLoad {
  readonly acknowledgedLabels: { id: string; photoKey: string }[] = [];
  readonly errorStatuses = new Set<number>();
  private acknowledgementTimes: number[] = [];
  private writers: Promise<void>[] = [];
  private requestCount = 0;
  private isStopped = false;

  constructor(
    private readonly instanceUrls: string[],
    private readonly accessToken: string,
  ) {}

  startWriters() {
    this.writers = Array.from({ length: WRITER_COUNT }, () => this.runWriter());
  }

  async stopWriters() {
    this.isStopped = true;
    await Promise.all(this.writers);
  }

  /** Runs action, waits for LABELS_PER_PHASE more labels, and returns the longest time with no acknowledgement. */
  async measureDowntimeMs(action: () => unknown) {
    const times = [Date.now()];
    this.acknowledgementTimes = times;
    await action();
    const targetCount = this.acknowledgedLabels.length + LABELS_PER_PHASE;
    await waitUntil(() => this.acknowledgedLabels.length >= targetCount);
    return Math.max(...times.slice(1).map((time, index) => time - times[index]));
  }

  private async runWriter() {
    while (!this.isStopped) {
      const label = buildLabel();
      const ops = [
        { id: randomUUID(), table: 'labelPhotos', payload: label, createdAt: new Date() },
      ];
      const isAcknowledged =
        (await this.sendWithRetries('/ops', call => call.send({ ops }))) &&
        (await this.sendWithRetries('/media', call =>
          call
            .field('photoKey', label.photoKey)
            .attach('file', buildPhoto(label.photoKey), 'photo.jpg'),
        ));
      if (isAcknowledged) {
        this.acknowledgedLabels.push(label);
      }
    }
  }

  private async sendWithRetries(path: string, addBody: (call: request.Test) => request.Test) {
    while (!this.isStopped) {
      const url = this.instanceUrls[this.requestCount++ % this.instanceUrls.length];
      const call = request(url).post(path).auth(this.accessToken, { type: 'bearer' });
      const response = await addBody(call).catch(() => null);
      if (response?.ok) {
        this.acknowledgementTimes.push(Date.now());
        return true;
      }
      if (response) {
        this.errorStatuses.add(response.status);
      }
      await setTimeout(RETRY_DELAY_MS);
    }
    return false;
  }
}
