import * as S from 'sury';

const launchOptionsSchema = S.object({
  /** Sample tasks, which are added only to a profile that has no data. */
  scenario: S.optional(S.union(['demo', 'large'])),
  /** Defaults to granted with a scenario. Otherwise it is undetermined, and a request is granted. */
  permission: S.optional(S.union(['undetermined', 'granted', 'denied'])),
  /** `failing` refuses to schedule any notification. */
  notifier: S.optional(S.union(['available', 'failing']), 'available'),
  /** `none` is a platform without iCloud. */
  cloud: S.optional(
    S.union(['available', 'slow', 'signed-out', 'full', 'unreachable', 'none']),
    'available',
  ),
  /** Profiles with the same account are devices of one user. The profile remembers it. */
  account: S.optional(S.string.with(S.nonEmpty)),
  /** `damaged` adds two invalid tasks, and `partly-unreadable` one whose value fails to read. */
  storage: S.optional(
    S.union(['available', 'unreadable', 'partly-unreadable', 'damaged', 'full']),
    'available',
  ),
  /** The system text size that the app is told. The screenshots enlarge the text to match. */
  fontScale: S.optional(S.string.with(S.to, S.number.with(S.gt, 0))),
});

export type LaunchOptions = S.Output<typeof launchOptionsSchema>;

/** Reads the query of the launch URL. Throws, listing the valid values, on an unknown one. */
export function parseLaunchOptions(launchUrl: string | null): LaunchOptions {
  const query = launchUrl === null ? [] : new URL(launchUrl).searchParams;
  return S.parseOrThrow(launchOptionsSchema, Object.fromEntries(query));
}
