import uniqBy from 'lodash/uniqBy';
import { normalizeSearchText } from './text';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the first distinct candidates that contain typedText without being equal to it. */
export function listSuggestions(candidates: string[], typedText: string): string[] {
  const query = normalizeSearchText(typedText);
  return uniqBy(candidates, normalizeSearchText)
    .filter(
      candidate => normalizeSearchText(candidate).includes(query) && candidate !== typedText.trim(),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
