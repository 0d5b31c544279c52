import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RouteTarget } from '../navigation/types';

export function useOpenTarget(): (target: RouteTarget) => void {
  const navigation = useNavigation();
  // A nested navigator ignores a params object that it has already handled, so params is copied.
  return ({ name, params }) =>
    navigation.dispatch(CommonActions.navigate(name, params && { ...params }));
}
