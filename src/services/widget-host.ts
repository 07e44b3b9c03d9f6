import type { WidgetPayload } from '@/domain/widgets/widget-snapshot';

/** The platform's home-screen widgets. */
export interface WidgetHost {
  /**
   * Stores `payload` where the widgets can read it while the app is closed, and redraws them.
   * Rejects on failure. Calls must not overlap.
   */
  publishSnapshot(payload: WidgetPayload): Promise<void>;
}
