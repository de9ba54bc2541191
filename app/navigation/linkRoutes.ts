import { getStateFromPath } from '@react-navigation/native';
import type { ScreenDefinitions } from './types';

interface ScreenRoute {
  name: string;
  params?: object;
}

/** `path` is a record's link without its org prefix. */
export function findRoute(screens: ScreenDefinitions, path: string): ScreenRoute | undefined {
  const paths = Object.entries(screens).flatMap(([name, screen]) =>
    screen.path ? [[name, screen.path]] : [],
  );
  return getStateFromPath(path, { screens: Object.fromEntries(paths) })?.routes[0];
}

/** The inverse of `findRoute`, without a query string. Undefined for a screen without a `path`. */
export function buildRoutePath(
  screens: Record<string, { path?: string }>,
  route: ScreenRoute,
): string | undefined {
  const params = new Map(Object.entries(route.params ?? {}));
  return screens[route.name]?.path?.replace(/:(\w+)\??/g, (_match, name) => params.get(name));
}
