import type { Region } from '@/domain/types';

export type Unsubscribe = () => void;

/** The device's clock, regional preferences and app lifecycle. */
export interface Device {
  getNowMs(): number;
  /** Reads the current values. The runtime reads them again on every foreground. */
  getRegion(): Region;
  /** Calls `listener` when the region may have changed while the app is open. */
  subscribeToRegionChanges(listener: () => void): Unsubscribe;
  /** Calls listeners in subscription order each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Calls `listener` each time the app goes to the background. */
  subscribeToBackground(listener: () => void): Unsubscribe;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): void;
}
