export { TimeZoneScreen as default } from '@/features/editor/time-zone-screen';
