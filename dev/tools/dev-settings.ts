import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type DevSettings = { clockOffsetMs: number; isOffline: boolean };

/** Stored, so that a launch can be tried offline or on another day. */
export const useDevSettings = create(
  persist<DevSettings>(() => ({ clockOffsetMs: 0, isOffline: false }), {
    name: 'dengke-dev/settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getShiftedNow(): Date {
  return new Date(Date.now() + useDevSettings.getState().clockOffsetMs);
}
