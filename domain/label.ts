import type { IsoDate } from './businessDay';

export function isUseByValid({
  producedOn,
  useBy,
}: {
  producedOn: IsoDate;
  useBy: IsoDate;
}): boolean {
  return useBy >= producedOn;
}
