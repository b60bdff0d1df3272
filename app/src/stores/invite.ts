import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The address of an invite that was opened but not yet applied, such as `/join/abc`. */
export const useStoredInvite = create(
  persist<{ path: string | null }>(() => ({ path: null }), {
    name: 'turnout.invite',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function storeInvite(path: string | null): void {
  useStoredInvite.setState({ path });
}
