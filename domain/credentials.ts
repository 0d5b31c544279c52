export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Normalizes an invite or reset code: case, spaces and hyphens are not significant. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}
