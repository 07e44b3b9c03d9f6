import * as v from 'valibot';

const launchOptionsSchema = v.object({
  /** Sample tasks, which are added only to a profile that has no data. */
  scenario: v.optional(v.picklist(['demo', 'large'])),
  /** Defaults to granted with a scenario. Otherwise it is undetermined, and a request is granted. */
  permission: v.optional(v.picklist(['undetermined', 'granted', 'denied'])),
  /** `failing` refuses to schedule any notification. */
  notifier: v.optional(v.picklist(['available', 'failing']), 'available'),
  /** `none` is a platform without iCloud. */
  cloud: v.optional(
    v.picklist(['available', 'slow', 'signed-out', 'full', 'unreachable', 'none']),
    'available',
  ),
  /** Profiles with the same account are devices of one user. The profile remembers it. */
  account: v.optional(v.pipe(v.string(), v.nonEmpty())),
  /** `damaged` adds two invalid tasks, and `partly-unreadable` one whose value fails to read. */
  storage: v.optional(
    v.picklist(['available', 'unreadable', 'partly-unreadable', 'damaged', 'full']),
    'available',
  ),
  /** The system text size that the app is told. The screenshots enlarge the text to match. */
  fontScale: v.optional(v.pipe(v.string(), v.toNumber(), v.gtValue(0))),
});

export type LaunchOptions = v.InferOutput<typeof launchOptionsSchema>;

/** Reads the query of the launch URL. Throws, listing the valid values, on an unknown one. */
export function parseLaunchOptions(launchUrl: string | null): LaunchOptions {
  const query = launchUrl === null ? [] : new URL(launchUrl).searchParams;
  return v.parse(launchOptionsSchema, Object.fromEntries(query));
}
