import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate } from '../domain/businessDay';
import type { EquipmentKind, ReadingKind } from '../domain/enums';
import type { AnomalyFilter } from '../hooks/anomalies/useAnomalyList';
import type { Dish } from '../hooks/temperatures/useReadings';

export type TabParamList = {
  Home: undefined;
  Temperatures: { section: ReadingKind } | undefined;
  Oil: undefined;
  Cleaning: undefined;
  More: undefined;
};

type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email: string };
};

type HomeParamList = {
  Summary: undefined;
  NotificationSettings: undefined;
};

type TemperatureParamList = {
  EquipmentList: undefined;
  EquipmentSetup: undefined;
  EquipmentForm: { equipmentId?: string; kind?: EquipmentKind } | undefined;
  EquipmentHistory: { equipmentId: string; dayCount?: number };
  ReadingEntry: { equipmentId: string };
  ReadingDetail: { readingId: string };
  ReadingEdit: { readingId: string; editReason: string };
  Round: undefined;
  RoundOrder: undefined;
  ServiceReading: Dish;
  TemperatureLog: undefined;
  TemperatureDay: { date: IsoDate };
};

type CoolingParamList = {
  CoolingStart: undefined;
  CoolingEnd: { cycleId: string };
  CoolingDetail: { cycleId: string };
  CoolingEdit: { cycleId: string; editReason: string };
  CoolingHistory: undefined;
};

type OilParamList = {
  OilCheck: { fryerId: string };
  OilChange: { fryerId: string };
  OilLogDetail: { oilLogId: string };
  OilLogEdit: { oilLogId: string; editReason: string };
  FryerDetail: { fryerId: string };
  OilHistory: undefined;
};

type CleaningParamList = {
  CleaningPlan: undefined;
  CleaningTemplate: undefined;
  CleaningTaskDetail: { taskId: string };
  CleaningTaskForm: { taskId: string } | undefined;
  CleaningHistory: undefined;
  CleaningDay: { date: IsoDate };
  CleaningRecordDetail: { recordId: string };
  CleaningRecordForm: { recordId: string; editReason: string };
};

type TraceabilityParamList = {
  ReceptionList: undefined;
  ReceptionForm: { receptionId?: string; editReason?: string; supplierId?: string } | undefined;
  ReceptionDetail: { receptionId: string };
  SupplierList: undefined;
  SupplierForm: { supplierId: string } | undefined;
  SupplierDetail: { supplierId: string };
  LabelList: undefined;
  LabelForm: { labelId: string; editReason: string } | undefined;
  LabelDetail: { labelId: string };
  Lot: { lot: string };
  PhotoViewer: { photoKey: string };
};

type AnomalyParamList = {
  AnomalyList: AnomalyFilter | undefined;
  AnomalyDetail: { anomalyId: string };
  AnomalyReport: { anomalyId: string; editReason: string } | undefined;
  CorrectiveAction: { anomalyIds: string[] };
  CorrectiveActionDetail: { actionId: string };
  CorrectiveActionEdit: { actionId: string; editReason: string };
  AuditLog: undefined;
};

type ReportParamList = {
  Reports: undefined;
  InspectionFile: undefined;
};

type SettingsParamList = {
  Settings: undefined;
  EstablishmentSettings: undefined;
  LimitSettings: undefined;
  SyncQueue: undefined;
  CalendarSettings: undefined;
  ClosureList: undefined;
  ClosureForm: { closureId: string } | undefined;
  Team: undefined;
  Member: { userId: string };
  Account: undefined;
  DisplayNameForm: undefined;
  PasswordForm: undefined;
  AccountDeletion: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  FirstSync: undefined;
} & AnomalyParamList &
  AuthParamList &
  CleaningParamList &
  CoolingParamList &
  HomeParamList &
  OilParamList &
  ReportParamList &
  SettingsParamList &
  TemperatureParamList &
  TraceabilityParamList;

/** A route with its parameters, as data. */
export type RouteTarget = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
