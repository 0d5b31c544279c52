import type { LucideIcon } from 'lucide-react-native';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Image from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import { formatCount } from '../../domain/frenchFormat';
import { useNameTables } from '../../hooks/records/useNameTables';
import { usePhotoUploads, type PhotoUpload } from '../../hooks/photos/usePhotoUploads';
import { useQueue } from '../../hooks/useRows';
import { useQueueCommands } from '../../hooks/settings/useSyncQueue';
import { listDependentOperations } from '../../services/selectors/queue';
import type { PendingOp } from '../../services/sync/pendingOp';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { AUDIT_ACTION_LABELS, formatRecordTitle } from '../../utils/recordTitles';
import type { QueueItem } from './QueueRow';

const ACTION_ICONS: Record<PendingOp['action'], LucideIcon> = {
  create: FileText,
  transition: FileCheck,
  edit: Pencil,
  delete: FileX,
};

function formatDiscardWarning(queue: PendingOp[], operation: PendingOp): string {
  const warning =
    operation.action === 'create'
      ? 'Cette saisie sera effacée et ne figurera dans aucun registre.'
      : 'La version du serveur sera rétablie sur ce téléphone.';
  const dependentCount = listDependentOperations(queue, operation).length;
  return dependentCount === 0
    ? warning
    : `${warning} Vous perdrez aussi ${formatCount(dependentCount, 'modification ultérieure', 'modifications ultérieures')}.`;
}

/** Returns the unsent operations in queue order, then the unsent photos. */
export function useQueueItems(): QueueItem[] {
  const queue = useQueue();
  const tables = useNameTables();
  const { discardOperation } = useQueueCommands();
  const { uploads, discardUpload } = usePhotoUploads();

  function buildOperationItem(operation: PendingOp): QueueItem {
    return {
      id: operation.id,
      icon: ACTION_ICONS[operation.action],
      actionLabel: AUDIT_ACTION_LABELS[operation.action],
      title: formatRecordTitle(operation.table, operation.payload, tables),
      createdAt: operation.createdAt,
      cause: operation.errorCode && ERROR_MESSAGES[operation.errorCode],
      getDiscardWarning: () => formatDiscardWarning(queue, operation),
      discardItem: () => discardOperation(operation),
    };
  }

  function buildPhotoItem({ photoKey, capturedAt, cause }: PhotoUpload): QueueItem {
    return {
      id: photoKey,
      icon: Image,
      title: 'Photo',
      actionLabel: 'Prise',
      createdAt: capturedAt,
      cause,
      getDiscardWarning: () => 'La photo sera effacée de ce téléphone. Sa saisie est conservée.',
      discardItem: () => discardUpload(photoKey),
    };
  }

  return [...queue.map(buildOperationItem), ...uploads.map(buildPhotoItem)];
}
