import FryerDetailScreen from '../../screens/oil/FryerDetailScreen';
import OilChangeScreen from '../../screens/oil/OilChangeScreen';
import OilCheckScreen from '../../screens/oil/OilCheckScreen';
import OilHistoryScreen from '../../screens/oil/OilHistoryScreen';
import OilLogDetailScreen from '../../screens/oil/OilLogDetailScreen';
import OilLogEditScreen from '../../screens/oil/OilLogEditScreen';
import { Stack } from '../Stack';

export const oilRoutes = (
  <>
    <Stack.Screen name="OilCheck" component={OilCheckScreen} />
    <Stack.Screen name="OilChange" component={OilChangeScreen} />
    <Stack.Screen name="OilLogDetail" component={OilLogDetailScreen} />
    <Stack.Screen name="OilLogEdit" component={OilLogEditScreen} />
    <Stack.Screen name="FryerDetail" component={FryerDetailScreen} />
    <Stack.Screen name="OilHistory" component={OilHistoryScreen} />
  </>
);
