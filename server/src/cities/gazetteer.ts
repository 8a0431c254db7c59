import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** A row of dist/cities/cities.json, which lists the largest city first. */
export type City = [name: string, country: string, longitude: number, latitude: number];

/** A record of the DB-IP database. */
export interface IpRecord {
  city: string;
  country_code: string;
  longitude: number;
  latitude: number;
}

const NEARBY_KM = 10;
/** Letters whose stroke or missing dot Unicode does not treat as an accent. */
const UNMARKED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i' };

function searchKey(name: string, country: string): string {
  const plain = name
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[øłđħı]/g, (letter) => UNMARKED[letter]!);
  return `${country} ${plain}`;
}

/** The IP data often names a district. This finds the city that an owner would recognise. */
export function createCityNamer(cities: City[]): (record: IpRecord) => string {
  const known = new Set(cities.map(([name, country]) => searchKey(name, country)));
  const index = new KDBush(cities.length);
  for (const [, , longitude, latitude] of cities) index.add(longitude, latitude);
  index.finish();

  return ({ city, country_code: country, longitude, latitude }) => {
    const name = city.split(' (', 1)[0]!;
    if (known.has(searchKey(name, country))) return name;
    const inCountry = (row: number) => cities[row]![1] === country;
    const nearby = around(index, longitude, latitude, Infinity, NEARBY_KM, inCountry);
    return nearby.length > 0 ? cities[Math.min(...nearby)]![0] : name;
  };
}
