import { StackActions } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { navigationRef } from '@/app/navigation/navigationRef';

type StackRoute = { name: string; params?: object };

function getStackRoutes(): StackRoute[] {
  return navigationRef.isReady() ? (navigationRef.getRootState()?.routes ?? []) : [];
}

function getCallRequestId(route: StackRoute | undefined): string | null {
  return route?.params && 'callRequestId' in route.params ? String(route.params.callRequestId) : null;
}

function getViewedRequestId(): string | null {
  const topRoute = getStackRoutes().at(-1);
  return topRoute?.name === 'CallStatus' ? getCallRequestId(topRoute) : null;
}

function getOpenVisitId(): string | null {
  return getCallRequestId(getStackRoutes().find(({ name }) => name === 'VisitRoom'));
}

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

/** The request whose status screen is on top. */
export function useViewedRequestId(): string | null {
  return useSyncExternalStore(subscribeToNavigation, getViewedRequestId);
}

/** The request whose visit room is in the stack. The room stays there under a note or a vitals form. */
export function useOpenVisitId(): string | null {
  return useSyncExternalStore(subscribeToNavigation, getOpenVisitId);
}

export function openVisitRoom(callRequestId: string): void {
  if (getOpenVisitId() === callRequestId) {
    navigationRef.dispatch(StackActions.popTo('VisitRoom', { callRequestId }));
  } else if (getViewedRequestId() === callRequestId) {
    navigationRef.dispatch(StackActions.replace('VisitRoom', { callRequestId }));
  } else {
    navigationRef.navigate('VisitRoom', { callRequestId });
  }
}

export function openCallStatus(callRequestId: string): void {
  navigationRef.navigate('CallStatus', { callRequestId });
}
