import Archive from 'lucide-react-native/icons/archive';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import ClockArrowUp from 'lucide-react-native/icons/clock-arrow-up';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Globe from 'lucide-react-native/icons/globe';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import History from 'lucide-react-native/icons/history';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share from 'lucide-react-native/icons/share';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';
import { type ForegroundName, getForegroundColor } from '@/theme/colors';

const ICONS = {
  add: Plus,
  advance: ChevronsLeft,
  alert: CircleAlert,
  allDone: CheckCheck,
  archive: Archive,
  back: ChevronLeft,
  brokenLink: Link2Off,
  calendar: Calendar,
  calendarCheck: CalendarCheck,
  calendarImport: CalendarArrowDown,
  check: Check,
  clear: CircleX,
  clock: Clock,
  clockChange: ClockArrowUp,
  close: X,
  cloud: Cloud,
  cloudOff: CloudOff,
  collapse: ChevronUp,
  conflict: GitCompareArrows,
  copy: Copy,
  delete: Trash2,
  discard: PencilOff,
  done: CircleCheck,
  dragHandle: GripVertical,
  duplicate: Copy,
  expand: ChevronDown,
  export: Share,
  focus: CircleDot,
  forward: ChevronRight,
  headsUp: Sunrise,
  invalidFile: FileX,
  list: List,
  notes: TextAlignStart,
  open: Circle,
  openLink: ArrowUpRight,
  past: History,
  postpone: ChevronsRight,
  reminder: Bell,
  reminderAdd: BellPlus,
  reminderOff: BellOff,
  remove: CircleMinus,
  repeat: Repeat,
  reschedule: CalendarClock,
  restore: Download,
  retry: RotateCcw,
  search: Search,
  searchEmpty: SearchX,
  settings: Settings2,
  steps: ListChecks,
  storage: Database,
  swipe: MoveHorizontal,
  timeZone: Globe,
  timeline: ChartNoAxesGantt,
  undo: Undo2,
  warning: TriangleAlert,
  zoom: ChevronsUpDown,
} as const;

export type IconName = keyof typeof ICONS;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ForegroundName;
  readonly strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 18,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const LucideIcon = ICONS[name];
  return (
    <LucideIcon
      aria-hidden
      size={size}
      color={getForegroundColor(colors, color)}
      strokeWidth={strokeWidth}
    />
  );
}
