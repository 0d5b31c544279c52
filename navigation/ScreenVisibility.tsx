import { useNavigationState, type NavigationState } from '@react-navigation/native';
import { useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { VisibilityContext } from '../hooks/useScreenStore';
import { SHEET_ROUTE_NAMES } from './Stack';

interface ScreenVisibilityProps {
  route: { key: string };
  children: ReactNode;
}

/** Returns true for the navigator's current route, and for a route that only sheets cover. */
function isRouteShown({ routes, index }: NavigationState, routeKey: string): boolean {
  const routeIndex = routes.findIndex(route => route.key === routeKey);
  const coveringRoutes = routes.slice(routeIndex + 1, index + 1);
  return (
    routeIndex <= index && coveringRoutes.every(route => SHEET_ROUTE_NAMES.includes(route.name))
  );
}

function ScreenVisibility({ route, children }: ScreenVisibilityProps) {
  const isNavigatorVisible = useStore(useContext(VisibilityContext));
  const isShown = useNavigationState(state => isRouteShown(state, route.key));
  // A store and not a boolean, so that hiding a screen re-renders none of its components.
  const [store] = useState(() => createStore<boolean>(() => true));
  useLayoutEffect(
    () => store.setState(isNavigatorVisible && isShown),
    [store, isNavigatorVisible, isShown],
  );
  return <VisibilityContext value={store}>{children}</VisibilityContext>;
}

/** A navigator's screenLayout, which tells useScreenStore whether each screen is visible. */
export function renderScreenLayout({ route, children }: ScreenVisibilityProps) {
  return <ScreenVisibility route={route}>{children}</ScreenVisibility>;
}
