/** Names that people search for and the zone data lacks. */

/** Cities and informal areas by zone id, separated by commas. */
export const EXTRA_LOCATIONS: Readonly<Record<string, string>> = {
  'America/New_York':
    'NYC, NY, Boston, Washington, Washington DC, DC, Atlanta, Miami, Orlando, Philadelphia, Pittsburgh, Baltimore, Charlotte, Raleigh, Cleveland, Columbus, Cambridge, East Coast',
  'America/Chicago':
    'Austin, Dallas, Houston, Minneapolis, Nashville, New Orleans, St. Louis, Kansas City, Milwaukee',
  'America/Denver': 'Salt Lake City, Boulder',
  'America/Los_Angeles':
    'LA, SF, Seattle, Portland, Las Vegas, Sacramento, Palo Alto, Silicon Valley, West Coast',
  'America/Toronto': 'Ottawa',
  'America/Sao_Paulo': 'Brasília',
  'Europe/London': 'Edinburgh, Manchester, Oxford, Cambridge, Cardiff',
  'Europe/Berlin': 'Frankfurt, München, Cologne, Stuttgart, Düsseldorf',
  'Europe/Zurich': 'Geneva, Bern, Lausanne',
  'Europe/Rome': 'Roma, Milano, Florence, Venice',
  'Europe/Vienna': 'Wien',
  'Europe/Prague': 'Praha',
  'Europe/Lisbon': 'Lisboa',
  'Asia/Kolkata': 'Bombay, New Delhi, Bangalore, Chennai, Madras, Pune',
  'Asia/Shanghai': 'Beijing, Peking, Hangzhou, Nanjing, Wuhan, Chengdu',
  'Asia/Tokyo': 'Kyoto',
  'Asia/Ho_Chi_Minh': 'Hanoi',
};

/** Other country names by ISO 3166 code, separated by commas. */
export const COUNTRY_ALIASES: Readonly<Record<string, string>> = {
  AE: 'UAE',
  CD: 'DRC',
  CI: "Côte d'Ivoire",
  CV: 'Cape Verde',
  CZ: 'Czech Republic',
  DE: 'Deutschland',
  GB: 'UK, Britain, Great Britain, England, Scotland, Wales, Northern Ireland',
  KR: 'Korea',
  MM: 'Burma',
  NL: 'Netherlands, Holland',
  PS: 'Palestine',
  SZ: 'Swaziland',
  TL: 'East Timor',
  TR: 'Türkiye',
  US: 'US, USA, United States of America',
};
