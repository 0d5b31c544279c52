import LabelDetailScreen from '../../screens/labels/LabelDetailScreen';
import LabelFormScreen from '../../screens/labels/LabelFormScreen';
import LabelListScreen from '../../screens/labels/LabelListScreen';
import LotScreen from '../../screens/labels/LotScreen';
import PhotoViewerScreen from '../../screens/photos/PhotoViewerScreen';
import ReceptionDetailScreen from '../../screens/receptions/ReceptionDetailScreen';
import ReceptionFormScreen from '../../screens/receptions/ReceptionFormScreen';
import ReceptionListScreen from '../../screens/receptions/ReceptionListScreen';
import SupplierDetailScreen from '../../screens/suppliers/SupplierDetailScreen';
import SupplierFormScreen from '../../screens/suppliers/SupplierFormScreen';
import SupplierListScreen from '../../screens/suppliers/SupplierListScreen';
import { Stack } from '../Stack';

export const traceabilityRoutes = (
  <>
    <Stack.Screen name="ReceptionList" component={ReceptionListScreen} />
    <Stack.Screen name="ReceptionForm" component={ReceptionFormScreen} />
    <Stack.Screen name="ReceptionDetail" component={ReceptionDetailScreen} />
    <Stack.Screen name="SupplierList" component={SupplierListScreen} />
    <Stack.Screen name="SupplierForm" component={SupplierFormScreen} />
    <Stack.Screen name="SupplierDetail" component={SupplierDetailScreen} />
    <Stack.Screen name="LabelList" component={LabelListScreen} />
    <Stack.Screen name="LabelForm" component={LabelFormScreen} />
    <Stack.Screen name="LabelDetail" component={LabelDetailScreen} />
    <Stack.Screen name="Lot" component={LotScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ presentation: 'fullScreenModal', animation: 'fade' }}
    />
  </>
);
