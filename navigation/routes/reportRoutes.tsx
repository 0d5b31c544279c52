export type ReportParamList = {
  Reports: undefined;
  InspectionFile: undefined;
};

export const reportRoutes = <></>;
