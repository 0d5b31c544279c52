import { createBackup } from '../database/backups';
import { runFileCommand } from './run-file-command';

void runFileCommand('backup', createBackup);
