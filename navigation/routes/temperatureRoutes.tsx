import type { EquipmentKind } from '../../domain/enums';
import EquipmentFormScreen from '../../screens/equipment/EquipmentFormScreen';
import { Stack } from '../Stack';

export type TemperatureParamList = {
  EquipmentList: undefined;
  EquipmentSetup: undefined;
  EquipmentForm: { equipmentId?: string; kind?: EquipmentKind } | undefined;
  EquipmentHistory: { equipmentId: string };
  ReadingEntry: { equipmentId: string };
  ReadingDetail: { readingId: string };
  Round: undefined;
  TemperatureLog: undefined;
};

export const temperatureRoutes = (
  <>
    <Stack.Screen name="EquipmentForm" component={EquipmentFormScreen} />
  </>
);
