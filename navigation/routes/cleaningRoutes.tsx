export type CleaningParamList = {
  CleaningPlan: undefined;
  CleaningTemplate: undefined;
  CleaningHistory: undefined;
  CleaningRecordDetail: { recordId: string };
};

export const cleaningRoutes = <></>;
