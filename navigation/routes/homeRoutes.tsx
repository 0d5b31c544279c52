export type HomeParamList = {
  Summary: undefined;
  NotificationSettings: undefined;
};

export const homeRoutes = <></>;
