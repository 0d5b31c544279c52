import { View } from 'react-native';
import type { WritableTable } from '../../domain/tables';
import { useRowOperation } from '../../hooks/useRows';
import UnsentBadge from './UnsentBadge';

interface UnsentMarkProps {
  table: WritableTable;
  rowId: string;
}

/** The only mark of a configuration row: « Modifié » concerns food-safety records. */
export default function UnsentMark({ table, rowId }: UnsentMarkProps) {
  const operation = useRowOperation(table, rowId);
  if (!operation) {
    return null;
  }
  return (
    <View className="mt-1">
      <UnsentBadge isRefused={operation.errorCode !== null} />
    </View>
  );
}
