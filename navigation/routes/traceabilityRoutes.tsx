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

export const traceabilityRoutes = <></>;
