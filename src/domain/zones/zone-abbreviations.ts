import { UTC_ZONE } from './zone-ids';

type ZoneAbbreviation = readonly [abbreviations: string, longName: string, timeZone: string];

/**
 * The standard and daylight forms both mean the region's wall clock, because people write "PST" all
 * year. An abbreviation in several rows is ambiguous, and its earliest row is the best candidate.
 */
export const ZONE_ABBREVIATIONS: readonly ZoneAbbreviation[] = [
  ['GMT', 'Greenwich Mean Time', UTC_ZONE],
  ['ET EST EDT', 'Eastern Time', 'America/New_York'],
  ['CT CST CDT', 'Central Time', 'America/Chicago'],
  ['MT MST MDT', 'Mountain Time', 'America/Denver'],
  ['PT PST PDT', 'Pacific Time', 'America/Los_Angeles'],
  ['AKT AKST AKDT', 'Alaska Time', 'America/Anchorage'],
  ['HST', 'Hawaii Time', 'Pacific/Honolulu'],
  ['BST', 'British Summer Time', 'Europe/London'],
  ['CET CEST MEZ MESZ', 'Central European Time', 'Europe/Berlin'],
  ['WET WEST', 'Western European Time', 'Europe/Lisbon'],
  ['EET EEST', 'Eastern European Time', 'Europe/Athens'],
  ['MSK', 'Moscow Time', 'Europe/Moscow'],
  ['TRT', 'Turkey Time', 'Europe/Istanbul'],
  ['IST', 'India Standard Time', 'Asia/Kolkata'],
  ['IST IDT', 'Israel Time', 'Asia/Jerusalem'],
  ['IST', 'Irish Standard Time', 'Europe/Dublin'],
  ['CST', 'China Standard Time', 'Asia/Shanghai'],
  ['JST', 'Japan Standard Time', 'Asia/Tokyo'],
  ['KST', 'Korea Standard Time', 'Asia/Seoul'],
  ['HKT', 'Hong Kong Time', 'Asia/Hong_Kong'],
  ['SGT', 'Singapore Time', 'Asia/Singapore'],
  ['MYT', 'Malaysia Time', 'Asia/Kuala_Lumpur'],
  ['PHT', 'Philippine Time', 'Asia/Manila'],
  ['ICT', 'Indochina Time', 'Asia/Bangkok'],
  ['WIB', 'Western Indonesia Time', 'Asia/Jakarta'],
  ['NPT', 'Nepal Time', 'Asia/Kathmandu'],
  ['PKT', 'Pakistan Time', 'Asia/Karachi'],
  ['GST', 'Gulf Standard Time', 'Asia/Dubai'],
  ['AET AEST AEDT', 'Australian Eastern Time', 'Australia/Sydney'],
  ['ACST ACDT', 'Australian Central Time', 'Australia/Adelaide'],
  ['AWST', 'Australian Western Time', 'Australia/Perth'],
  ['NZT NZST NZDT', 'New Zealand Time', 'Pacific/Auckland'],
  ['BRT', 'Brasília Time', 'America/Sao_Paulo'],
  ['ART', 'Argentina Time', 'America/Argentina/Buenos_Aires'],
  ['CLT CLST', 'Chile Time', 'America/Santiago'],
  ['SAST', 'South Africa Standard Time', 'Africa/Johannesburg'],
  ['WAT', 'West Africa Time', 'Africa/Lagos'],
  ['CAT', 'Central Africa Time', 'Africa/Maputo'],
  ['EAT', 'East Africa Time', 'Africa/Nairobi'],
  ['AST ADT', 'Atlantic Time', 'America/Halifax'],
  ['AST', 'Arabia Standard Time', 'Asia/Riyadh'],
  ['NST NDT', 'Newfoundland Time', 'America/St_Johns'],
  ['CST', 'Cuba Standard Time', 'America/Havana'],
];
