import type { Unsubscribe } from '@/services/device';

/** The listeners of one event of a fake. */
export class Listeners {
  private readonly listeners = new Set<() => void>();

  get count(): number {
    return this.listeners.size;
  }

  addListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitEvent(): void {
    [...this.listeners].forEach((listener) => listener());
  }
}
