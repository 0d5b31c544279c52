import type { DateRange } from '../../domain/businessDay';
import type { AnomalySourceType } from '../../domain/enums';

export type AnomalyParamList = {
  AnomalyList: { sourceType?: AnomalySourceType; range?: DateRange } | undefined;
  AnomalyDetail: { anomalyId: string };
  CorrectiveAction: { anomalyIds: string[] };
  AuditLog: undefined;
};

export const anomalyRoutes = <></>;
