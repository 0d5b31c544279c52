import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RouteTarget } from '../navigation/types';

export function useOpenTarget(): (target: RouteTarget) => void {
  const navigation = useNavigation();
  return ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params));
}
