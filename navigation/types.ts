import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReadingKind } from '../domain/enums';
import type { AnomalyParamList } from './routes/anomalyRoutes';
import type { AuthParamList } from './routes/authRoutes';
import type { CleaningParamList } from './routes/cleaningRoutes';
import type { CoolingParamList } from './routes/coolingRoutes';
import type { HomeParamList } from './routes/homeRoutes';
import type { OilParamList } from './routes/oilRoutes';
import type { ReportParamList } from './routes/reportRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { TemperatureParamList } from './routes/temperatureRoutes';
import type { TraceabilityParamList } from './routes/traceabilityRoutes';

export type TabParamList = {
  Home: undefined;
  Temperatures: { section: ReadingKind } | undefined;
  Oil: undefined;
  Cleaning: undefined;
  More: undefined;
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
