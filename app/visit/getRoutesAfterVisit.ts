import { shallowEqual } from 'react-redux';

interface StackRoute {
  key?: string;
  name: string;
  params?: object;
}

/**
 * Replaces the room with `destination`. Screens above the room stay, so that a note or a reading in
 * progress is not lost, and a destination that is already open beside the room is not opened twice.
 */
export function getRoutesAfterVisit(
  routes: readonly StackRoute[],
  roomKey: string,
  destination: StackRoute,
): StackRoute[] {
  const roomIndex = routes.findIndex(({ key }) => key === roomKey);
  const routesBelow = routes.slice(0, roomIndex);
  const routesAbove = routes.slice(roomIndex + 1);
  const isAlreadyOpen = [...routesBelow.slice(-1), ...routesAbove].some(
    ({ name, params }) => name === destination.name && shallowEqual(params, destination.params),
  );
  return [...routesBelow, ...(isAlreadyOpen ? [] : [destination]), ...routesAbove];
}
