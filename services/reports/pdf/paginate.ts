import sumBy from 'lodash/sumBy';
import type { Block } from './blocks';

export interface Page {
  pageNumber: number;
  sectionTitle: string;
  blocks: Block[];
}

function getHeight(blocks: Block[]): number {
  return sumBy(blocks, block => block.heightPx);
}

/** Returns run as it is printed at the top of a page. */
function prependContinuationHeader(run: Block[]): Block[] {
  return [...(run[0]?.continuationHeader ?? []), ...run];
}

/** Groups the blocks that stay together. A run ends early when it would not fit on an empty page. */
function listRuns(blocks: Block[], bodyHeightPx: number): Block[][] {
  const runs: Block[][] = [];
  for (const block of blocks) {
    const run = runs.at(-1);
    if (
      run?.at(-1)?.isKeptWithNext &&
      getHeight(prependContinuationHeader(run)) + block.heightPx <= bodyHeightPx
    ) {
      run.push(block);
    } else {
      runs.push([block]);
    }
  }
  return runs;
}

/** Distributes blocks, in order, over page bodies of at most bodyHeightPx. */
export function paginateBlocks(blocks: Block[], bodyHeightPx: number): Block[][] {
  const bodies: Block[][] = [];
  for (const run of listRuns(blocks, bodyHeightPx)) {
    const body = bodies.at(-1);
    if (body && getHeight(body) + getHeight(run) <= bodyHeightPx) {
      body.push(...run);
    } else {
      bodies.push(prependContinuationHeader(run));
    }
  }
  return bodies;
}

export function listPhotoKeys(page: Page): string[] {
  return page.blocks.flatMap(block => block.photoKeys ?? []);
}
