import { restoreBackup } from '../database/backups';
import { runFileCommand } from './run-file-command';

void runFileCommand('restore', restoreBackup);
