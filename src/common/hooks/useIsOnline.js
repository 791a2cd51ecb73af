import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsOnline = () => onlineManager.isOnline();

/** False when the phone has no network or the server is unreachable. */
export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, getIsOnline);
