import { serverCopies } from './shelves';

export const { read: readCache, write: writeCache, remove: removeCache } = serverCopies;
export { forgetOwner as clearCache } from './shelves';
