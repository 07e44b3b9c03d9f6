/** US states, Canadian provinces and territories, and Australian states, separated by commas. */

/** Each region is listed under the zone in which most of its people live. */
export const REGIONS: Readonly<Record<string, string>> = {
  'America/New_York':
    'Connecticut, Delaware, Florida, Georgia, Indiana, Kentucky, Maine, Maryland, Massachusetts, Michigan, New Hampshire, New Jersey, North Carolina, Ohio, Pennsylvania, Rhode Island, South Carolina, Vermont, Virginia, West Virginia',
  'America/Chicago':
    'Alabama, Arkansas, Illinois, Iowa, Kansas, Louisiana, Minnesota, Mississippi, Missouri, Nebraska, North Dakota, Oklahoma, South Dakota, Tennessee, Texas, Wisconsin',
  'America/Denver': 'Colorado, Idaho, Montana, New Mexico, Utah, Wyoming',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'California, Nevada, Oregon, Washington, Washington State',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/St_Johns': 'Newfoundland, Newfoundland and Labrador',
  'America/Halifax': 'New Brunswick, Nova Scotia, Prince Edward Island',
  'America/Toronto': 'Nunavut, Ontario, Québec',
  'America/Winnipeg': 'Manitoba',
  'America/Regina': 'Saskatchewan',
  'America/Edmonton': 'Alberta, Northwest Territories',
  'America/Vancouver': 'British Columbia',
  'America/Whitehorse': 'Yukon',
  'Australia/Sydney': 'Australian Capital Territory, New South Wales',
  'Australia/Melbourne': 'Victoria',
  'Australia/Brisbane': 'Queensland',
  'Australia/Hobart': 'Tasmania',
  'Australia/Adelaide': 'South Australia',
  'Australia/Darwin': 'Northern Territory',
  'Australia/Perth': 'Western Australia',
};

/** The regions of which a smaller part lies in each zone. */
export const PARTIAL_REGIONS: Readonly<Record<string, string>> = {
  'America/New_York': 'Tennessee',
  'America/Chicago': 'Florida, Indiana, Kentucky, Michigan',
  'America/Denver': 'Kansas, Nebraska, North Dakota, Oregon, South Dakota, Texas',
  'America/Los_Angeles': 'Idaho',
  'America/Halifax': 'Labrador',
  'America/Winnipeg': 'Nunavut, Ontario',
  'America/Edmonton': 'British Columbia, Nunavut',
};
