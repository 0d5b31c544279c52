import EquipmentFormScreen from '../../screens/equipment/EquipmentFormScreen';
import EquipmentListScreen from '../../screens/equipment/EquipmentListScreen';
import EquipmentSetupScreen from '../../screens/equipment/EquipmentSetupScreen';
import RoundOrderScreen from '../../screens/equipment/RoundOrderScreen';
import EquipmentHistoryScreen from '../../screens/temperatures/EquipmentHistoryScreen';
import ReadingDetailScreen from '../../screens/temperatures/ReadingDetailScreen';
import ReadingEditScreen from '../../screens/temperatures/ReadingEditScreen';
import ReadingEntryScreen from '../../screens/temperatures/ReadingEntryScreen';
import RoundScreen from '../../screens/temperatures/RoundScreen';
import ServiceReadingScreen from '../../screens/temperatures/ServiceReadingScreen';
import TemperatureDayScreen from '../../screens/temperatures/TemperatureDayScreen';
import TemperatureLogScreen from '../../screens/temperatures/TemperatureLogScreen';
import { Stack } from '../Stack';

export const temperatureRoutes = (
  <>
    <Stack.Screen name="EquipmentList" component={EquipmentListScreen} />
    <Stack.Screen name="EquipmentSetup" component={EquipmentSetupScreen} />
    <Stack.Screen name="EquipmentForm" component={EquipmentFormScreen} />
    <Stack.Screen name="EquipmentHistory" component={EquipmentHistoryScreen} />
    <Stack.Screen name="ReadingEntry" component={ReadingEntryScreen} />
    <Stack.Screen name="ReadingDetail" component={ReadingDetailScreen} />
    <Stack.Screen name="ReadingEdit" component={ReadingEditScreen} />
    <Stack.Screen name="Round" component={RoundScreen} />
    <Stack.Screen name="RoundOrder" component={RoundOrderScreen} />
    <Stack.Screen name="ServiceReading" component={ServiceReadingScreen} />
    <Stack.Screen name="TemperatureLog" component={TemperatureLogScreen} />
    <Stack.Screen name="TemperatureDay" component={TemperatureDayScreen} />
  </>
);
