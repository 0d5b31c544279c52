export const SIRET_PATTERN = /^\d{14}$/;

/** Removes the spaces, dots and hyphens that group the digits. */
export function normalizeSiret(text: string): string {
  return text.replace(/[\s.-]/g, '');
}

/** Formats `73282932000074` as `732 829 320 00074`. */
export function formatSiret(siret: string): string {
  return siret.replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 ');
}
