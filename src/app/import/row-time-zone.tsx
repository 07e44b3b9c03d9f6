export { RowTimeZoneScreen as default } from '@/features/import/time-zone-screens';
