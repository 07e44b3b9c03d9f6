import type { Region } from '@/domain/types';
import type { Device, Unsubscribe } from '@/services/device';

/** A device whose region, clock skew and lifecycle events are set by the caller. */
export class FakeDevice implements Device {
  region: Region;
  clockSkewMs = 0;
  hasOpenedSystemSettings = false;
  private readonly foregroundListeners = new Set<() => void>();
  private readonly backgroundListeners = new Set<() => void>();

  constructor(region: Region) {
    this.region = region;
  }

  getNowMs(): number {
    return Date.now() + this.clockSkewMs;
  }

  getRegion(): Region {
    return this.region;
  }

  subscribeToForeground(listener: () => void): Unsubscribe {
    this.foregroundListeners.add(listener);
    return () => {
      this.foregroundListeners.delete(listener);
    };
  }

  subscribeToBackground(listener: () => void): Unsubscribe {
    this.backgroundListeners.add(listener);
    return () => {
      this.backgroundListeners.delete(listener);
    };
  }

  openSystemSettings(): void {
    this.hasOpenedSystemSettings = true;
  }

  enterBackground(): void {
    [...this.backgroundListeners].forEach((listener) => listener());
  }

  /** Simulates a return to the foreground, after `regionChanges` were made in the background. */
  enterForeground(regionChanges: Partial<Region> = {}): void {
    this.region = { ...this.region, ...regionChanges };
    [...this.foregroundListeners].forEach((listener) => listener());
  }
}
