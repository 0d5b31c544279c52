import { formatResetCode } from '@domain/credentials';
import { runResetCodeCommand } from './reset-code-command';

/** Prints a one-time password reset code for the account whose e-mail address is the first argument. */
async function main(): Promise<void> {
  const email = process.argv[2];
  if (!email) {
    throw new Error('Usage: npm run reset-code -- <email>');
  }
  const { code, expiresAt } = await runResetCodeCommand(email);
  console.log(`Reset code ${formatResetCode(code)} is valid until ${expiresAt}`);
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
