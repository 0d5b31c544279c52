import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import type { RecordTable } from '../../domain/tables';
import { useRowOperation } from '../../hooks/useRows';
import type { Row } from '../../services/api/types';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import AuditHistory from './AuditHistory';
import RecordActions from './RecordActions';

interface RecordDetailProps {
  table: RecordTable;
  record: Row<RecordTable>;
  title: string;
  subtitle?: string;
  onEdit: (editReason: string) => void;
  children: ReactNode;
}

/** The frame of every record's detail screen: sync failure, content, history, edit and delete. */
export default function RecordDetail({
  table,
  record,
  title,
  subtitle,
  onEdit,
  children,
}: RecordDetailProps) {
  const navigation = useNavigation();
  const errorCode = useRowOperation(table, record.id)?.errorCode;
  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} />}
      footer={<RecordActions table={table} record={record} onEdit={onEdit} />}
    >
      {errorCode && (
        <Banner
          tone="danger"
          icon={CloudAlert}
          title="Envoi refusé."
          message={ERROR_MESSAGES[errorCode]}
        >
          <Button
            label="Ouvrir la file d’attente"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('SyncQueue')}
          />
        </Banner>
      )}
      {children}
      <AuditHistory table={table} recordId={record.id} />
    </Screen>
  );
}
