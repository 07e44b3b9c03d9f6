import type { Region } from '@/domain/types';
import type { Device, Unsubscribe } from '@/services/device';

import { Listeners } from './listeners';

/** A device whose region, clock skew and lifecycle events are set by the caller. */
export class FakeDevice implements Device {
  region: Region;
  clockSkewMs = 0;
  hasOpenedSystemSettings = false;
  private readonly regionListeners = new Listeners();
  private readonly foregroundListeners = new Listeners();
  private readonly backgroundListeners = new Listeners();

  constructor(region: Region) {
    this.region = region;
  }

  getNowMs(): number {
    return Date.now() + this.clockSkewMs;
  }

  getRegion(): Region {
    return this.region;
  }

  subscribeToRegionChanges(listener: () => void): Unsubscribe {
    return this.regionListeners.addListener(listener);
  }

  subscribeToForeground(listener: () => void): Unsubscribe {
    return this.foregroundListeners.addListener(listener);
  }

  subscribeToBackground(listener: () => void): Unsubscribe {
    return this.backgroundListeners.addListener(listener);
  }

  openSystemSettings(): void {
    this.hasOpenedSystemSettings = true;
  }

  /** Simulates `regionChanges` while the app stays open. */
  changeRegion(regionChanges: Partial<Region>): void {
    this.region = { ...this.region, ...regionChanges };
    this.regionListeners.emitEvent();
  }

  enterBackground(): void {
    this.backgroundListeners.emitEvent();
  }

  /** Simulates a return to the foreground, after `regionChanges` were made in the background. */
  enterForeground(regionChanges: Partial<Region> = {}): void {
    this.region = { ...this.region, ...regionChanges };
    this.foregroundListeners.emitEvent();
  }
}
