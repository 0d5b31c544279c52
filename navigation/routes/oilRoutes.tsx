export type OilParamList = {
  OilCheck: { fryerId: string };
  OilChange: { fryerId: string };
  OilLogDetail: { oilLogId: string };
  FryerDetail: { fryerId: string };
  OilHistory: undefined;
};

export const oilRoutes = <></>;
