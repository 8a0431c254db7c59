import { exitWith } from './run';

/** The names given on the command line, in the order of `known`; all of them when none is given. */
export function chosenFrom<Name extends string>(known: Name[]): Name[] {
  const given = process.argv.slice(2);
  const unknown = given.find((name) => !known.includes(name as Name));
  if (unknown) exitWith(new Error(`"${unknown}" is not one of: ${known.join(', ')}.`));
  return known.filter((name) => given.length === 0 || given.includes(name));
}
