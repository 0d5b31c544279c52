import CoolingDetailScreen from '../../screens/cooling/CoolingDetailScreen';
import CoolingEditScreen from '../../screens/cooling/CoolingEditScreen';
import CoolingEndScreen from '../../screens/cooling/CoolingEndScreen';
import CoolingHistoryScreen from '../../screens/cooling/CoolingHistoryScreen';
import CoolingStartScreen from '../../screens/cooling/CoolingStartScreen';
import { Stack } from '../Stack';

export const coolingRoutes = (
  <>
    <Stack.Screen name="CoolingStart" component={CoolingStartScreen} />
    <Stack.Screen name="CoolingEnd" component={CoolingEndScreen} />
    <Stack.Screen name="CoolingDetail" component={CoolingDetailScreen} />
    <Stack.Screen name="CoolingEdit" component={CoolingEditScreen} />
    <Stack.Screen name="CoolingHistory" component={CoolingHistoryScreen} />
  </>
);
