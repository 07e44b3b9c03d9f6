import { z } from 'zod';

const launchOptionsSchema = z.object({
  /** Sample tasks, which are added only to a profile that has no data. */
  scenario: z.enum(['demo', 'large']).optional(),
  /** Defaults to granted with a scenario. Otherwise it is undetermined, and a request is granted. */
  permission: z.enum(['undetermined', 'granted', 'denied']).optional(),
  /** `failing` refuses to schedule any notification. */
  notifier: z.enum(['available', 'failing']).default('available'),
  /** `none` is a platform without iCloud. */
  cloud: z
    .enum(['available', 'slow', 'signed-out', 'full', 'unreachable', 'none'])
    .default('available'),
  /** Profiles with the same account are devices of one user. The profile remembers it. */
  account: z.string().min(1).optional(),
  /** `damaged` adds two invalid tasks, and `partly-unreadable` one whose value fails to read. */
  storage: z
    .enum(['available', 'unreadable', 'partly-unreadable', 'damaged', 'full'])
    .default('available'),
  /** The system text size that the app is told. The screenshots enlarge the text to match. */
  fontScale: z.coerce.number().positive().optional(),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** Reads the query of the launch URL. Throws, listing the valid values, on an unknown one. */
export function parseLaunchOptions(launchUrl: string | null): LaunchOptions {
  const query = launchUrl === null ? [] : new URL(launchUrl).searchParams;
  return launchOptionsSchema.parse(Object.fromEntries(query));
}
