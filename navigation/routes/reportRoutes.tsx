import InspectionFileScreen from '../../screens/reports/InspectionFileScreen';
import ReportsScreen from '../../screens/reports/ReportsScreen';
import { Stack } from '../Stack';

export const reportRoutes = (
  <>
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="InspectionFile" component={InspectionFileScreen} />
  </>
);
