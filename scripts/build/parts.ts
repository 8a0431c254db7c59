import { runNode } from '../run';

export interface Part {
  title: string;
  /** Globs from the root. The part is rebuilt when the content of one of these files changes. */
  inputs: string[];
  /** Fills `dist/<name>`, which starts empty. */
  build(directory: string): Promise<unknown>;
}

// Each builder is imported on use, so that a start with nothing to build stays quick.
export const PARTS = {
  finder: {
    title: "the finder's page",
    inputs: ['core', 'finder'],
    build: () => runNode(['--import', 'tsx', 'finder/build.ts']),
  },
  cities: {
    title: 'the list of cities',
    inputs: ['scripts/build/cities.ts'],
    build: async (directory) => (await import('./cities')).writeCities(directory),
  },
  labels: {
    title: 'the label renderer',
    inputs: [
      'core',
      'server/src/labels',
      'server/src/paths.ts',
      'package.json',
      'scripts/build/{labels,bundle}.ts',
    ],
    build: async (directory) => (await import('./labels')).buildLabelWorker(directory),
  },
  threads: {
    title: "the server's threads",
    inputs: ['server/src', 'package.json', 'scripts/build/bundle.ts'],
    build: async (directory) =>
      (await import('./bundle')).bundle('server/src/**/*-worker.ts', directory),
  },
  server: {
    title: 'the server',
    inputs: ['core', 'finder', 'server/src', 'package.json', 'scripts/build/bundle.ts'],
    build: async (directory) => (await import('./bundle')).bundle('server/src/main.ts', directory),
  },
  app: {
    title: "the owner's app (a minute or two the first time)",
    inputs: ['core', 'mobile', '!mobile/{ios,android,dist}', 'scripts/build/app*.ts'],
    build: async (directory) => (await import('./app')).exportApp(directory),
  },
} satisfies Record<string, Part>;

export type PartName = keyof typeof PARTS;
export const PART_NAMES = Object.keys(PARTS) as PartName[];
/** All that the server needs, short of the owner's app, which is slow to build. */
export const SERVER_PARTS = PART_NAMES.filter((name) => name !== 'app');
