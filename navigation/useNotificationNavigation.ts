import { StackActions, useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import { useDevice } from '../hooks/useServices';

/** Opens the target of each pressed notification. A press made before isReady is opened afterwards. */
export function useNotificationNavigation(isReady: boolean): void {
  const navigation = useNavigation();
  const { notifications } = useDevice();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return notifications.addPressListener(({ name, params }) => {
      const topRoute = navigation.getState()?.routes.at(-1);
      if (name === 'Tabs') {
        navigation.dispatch(StackActions.popTo(name, params));
      } else if (topRoute?.name !== name || !isEqual(topRoute.params, params)) {
        // navigate would reuse an open form, and move its typed values to another record.
        navigation.dispatch(StackActions.push(name, params));
      }
    });
  }, [isReady, navigation, notifications]);
}
