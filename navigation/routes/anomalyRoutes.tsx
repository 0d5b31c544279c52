import AnomalyDetailScreen from '../../screens/anomalies/AnomalyDetailScreen';
import AnomalyListScreen from '../../screens/anomalies/AnomalyListScreen';
import AnomalyReportScreen from '../../screens/anomalies/AnomalyReportScreen';
import CorrectiveActionDetailScreen from '../../screens/anomalies/CorrectiveActionDetailScreen';
import CorrectiveActionEditScreen from '../../screens/anomalies/CorrectiveActionEditScreen';
import CorrectiveActionSheet from '../../screens/anomalies/CorrectiveActionSheet';
import AuditLogScreen from '../../screens/records/AuditLogScreen';
import { SHEET_ROUTE_OPTIONS, Stack } from '../Stack';

export const anomalyRoutes = (
  <>
    <Stack.Screen name="AnomalyList" component={AnomalyListScreen} />
    <Stack.Screen name="AnomalyDetail" component={AnomalyDetailScreen} />
    <Stack.Screen name="AnomalyReport" component={AnomalyReportScreen} />
    <Stack.Screen
      name="CorrectiveAction"
      component={CorrectiveActionSheet}
      options={SHEET_ROUTE_OPTIONS}
    />
    <Stack.Screen name="CorrectiveActionDetail" component={CorrectiveActionDetailScreen} />
    <Stack.Screen name="CorrectiveActionEdit" component={CorrectiveActionEditScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
  </>
);
