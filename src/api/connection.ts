import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { apiAddress, apiUrl } from './client';

/** Points the app at its API, and has it follow the network and the foreground. */
export function connectTo(address: string) {
  apiAddress.set(address.replace(/\/+$/, ''));

  // Online means that our own server answers, whatever the system's probe of other hosts says.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: apiUrl('/health'),
    reachabilityTest: async response => response.status === 200,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state =>
      setOnline(
        state.isConnected !== false && state.isInternetReachable !== false,
      ),
    ),
  );
  focusManager.setEventListener(
    setFocused =>
      AppState.addEventListener('change', state =>
        setFocused(state === 'active'),
      ).remove,
  );
}

export const useOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** Probes the server now, without waiting for the next turn. */
export const checkConnection = () => NetInfo.refresh();
