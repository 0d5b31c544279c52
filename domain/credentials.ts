export const RESET_CODE_LENGTH = 8;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Normalizes an invite or reset code: case, spaces and hyphens are not significant. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

/** Formats `K7M2QX4P` as `K7M2-QX4P`. */
export function formatResetCode(code: string): string {
  return `${code.slice(0, RESET_CODE_LENGTH / 2)}-${code.slice(RESET_CODE_LENGTH / 2)}`;
}
