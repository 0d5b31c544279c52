import type { ReactNode } from 'react';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import type { RecordTable } from '../../domain/tables';
import type { Row } from '../../services/api/types';
import AuditHistory from './AuditHistory';
import RecordActions from './RecordActions';
import RefusedOperationBanner from './RefusedOperationBanner';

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
  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} />}
      footer={<RecordActions table={table} record={record} onEdit={onEdit} />}
    >
      <RefusedOperationBanner table={table} recordId={record.id} />
      {children}
      <AuditHistory table={table} recordId={record.id} />
    </Screen>
  );
}
