export { DefaultTimeZoneScreen as default } from '@/features/import/time-zone-screens';
