export { chatPath, tagPath } from './paths';
export type { TagState } from './scene';
