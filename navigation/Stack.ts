import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** The routes that use SHEET_ROUTE_OPTIONS. The screen under them stays visible. */
export const SHEET_ROUTE_NAMES = ['CorrectiveAction'];

/** The options of a route whose screen is a Sheet. */
export const SHEET_ROUTE_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};
