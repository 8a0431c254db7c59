const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const outlines = require('@mdi/js');
const { globSync } = require('tinyglobby');

const APP = path.join(__dirname, '..');
const SOURCES = '{app,components,constants,context,hooks,services,store,utils}/**/*.{ts,tsx}';
const QUOTED_NAME = /(?<=['"])[a-z][a-z\d-]*(?=['"])/g;

const outlineOf = (name) =>
  outlines[`mdi-${name}`.replace(/-(.)/g, (_dash, letter) => letter.toUpperCase())];

/** Writes the outline of each icon whose name is quoted in the source, and returns the file. */
module.exports = function writeUsedIcons() {
  const names = globSync(SOURCES, { cwd: APP, absolute: true }).flatMap(
    (source) => readFileSync(source, 'utf8').match(QUOTED_NAME) ?? [],
  );
  const used = Object.fromEntries(names.sort().map((name) => [name, outlineOf(name)]));
  const file = path.join(APP, '.expo', 'used-icons.json');
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(used));
  return file;
};
