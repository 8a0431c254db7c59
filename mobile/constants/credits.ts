export const CITY_DATA = {
  dbIp: 'https://db-ip.com',
  geoNames: 'https://www.geonames.org',
} as const;
