import CleaningDayScreen from '../../screens/cleaning/CleaningDayScreen';
import CleaningHistoryScreen from '../../screens/cleaning/CleaningHistoryScreen';
import CleaningPlanScreen from '../../screens/cleaning/CleaningPlanScreen';
import CleaningRecordDetailScreen from '../../screens/cleaning/CleaningRecordDetailScreen';
import CleaningRecordFormScreen from '../../screens/cleaning/CleaningRecordFormScreen';
import CleaningTaskDetailScreen from '../../screens/cleaning/CleaningTaskDetailScreen';
import CleaningTaskFormScreen from '../../screens/cleaning/CleaningTaskFormScreen';
import CleaningTemplateScreen from '../../screens/cleaning/CleaningTemplateScreen';
import { Stack } from '../Stack';

export const cleaningRoutes = (
  <>
    <Stack.Screen name="CleaningPlan" component={CleaningPlanScreen} />
    <Stack.Screen name="CleaningTemplate" component={CleaningTemplateScreen} />
    <Stack.Screen name="CleaningTaskDetail" component={CleaningTaskDetailScreen} />
    <Stack.Screen name="CleaningTaskForm" component={CleaningTaskFormScreen} />
    <Stack.Screen name="CleaningHistory" component={CleaningHistoryScreen} />
    <Stack.Screen name="CleaningDay" component={CleaningDayScreen} />
    <Stack.Screen name="CleaningRecordDetail" component={CleaningRecordDetailScreen} />
    <Stack.Screen name="CleaningRecordForm" component={CleaningRecordFormScreen} />
  </>
);
