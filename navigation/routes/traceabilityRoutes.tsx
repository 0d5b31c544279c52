import PhotoViewerScreen from '../../screens/photos/PhotoViewerScreen';
import { Stack } from '../Stack';

export type TraceabilityParamList = {
  ReceptionList: undefined;
  ReceptionForm: { receptionId?: string; supplierId?: string } | undefined;
  ReceptionDetail: { receptionId: string };
  SupplierList: undefined;
  SupplierForm: { supplierId: string } | undefined;
  LabelList: undefined;
  LabelDetail: { labelId: string };
  PhotoViewer: { photoKey: string };
};

export const traceabilityRoutes = (
  <>
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ presentation: 'fullScreenModal', animation: 'fade' }}
    />
  </>
);
