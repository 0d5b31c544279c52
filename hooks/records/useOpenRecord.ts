import { useNavigation } from '@react-navigation/native';
import type { RecordTable } from '../../domain/tables';

/** Returns the function that opens the detail screen of a record of any table. */
export function useOpenRecord(): (table: RecordTable, id: string) => void {
  const { navigate } = useNavigation();
  const openers: Record<RecordTable, (id: string) => void> = {
    receptions: receptionId => navigate('ReceptionDetail', { receptionId }),
    tempReadings: readingId => navigate('ReadingDetail', { readingId }),
    coolingCycles: cycleId => navigate('CoolingDetail', { cycleId }),
    labelPhotos: labelId => navigate('LabelDetail', { labelId }),
    oilLogs: oilLogId => navigate('OilLogDetail', { oilLogId }),
    cleaningRecords: recordId => navigate('CleaningRecordDetail', { recordId }),
    anomalies: anomalyId => navigate('AnomalyDetail', { anomalyId }),
    correctiveActions: actionId => navigate('CorrectiveActionDetail', { actionId }),
  };
  return (table, id) => openers[table](id);
}
