export type CoolingParamList = {
  CoolingStart: undefined;
  CoolingEnd: { cycleId: string };
  CoolingDetail: { cycleId: string };
};

export const coolingRoutes = <></>;
