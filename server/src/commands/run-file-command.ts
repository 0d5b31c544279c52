import { ConfigModule } from '@nestjs/config';

type FileCommand = (databaseUrl: string, filePath: string) => Promise<void>;

/** Calls command with DATABASE_URL and the first argument. A failure sets the exit code to 1. */
export async function runFileCommand(commandName: string, command: FileCommand): Promise<void> {
  // Loads .env as the server does.
  await ConfigModule.forRoot();
  const databaseUrl = process.env.DATABASE_URL;
  const filePath = process.argv[2];
  try {
    if (!databaseUrl || !filePath) {
      throw new Error(`Usage: DATABASE_URL=<url> npm run ${commandName} -- <file>`);
    }
    await command(databaseUrl, filePath);
    console.log(`${commandName} complete: ${filePath}`);
  } catch (error) {
    console.error(String(error));
    process.exitCode = 1;
  }
}
