/**
 * Android also hands the router the address that ends a social sign-in. Following it would take
 * an owner away from the screen that is waiting for that sign-in.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  return !initial && path.includes('/sign-in?') ? null : path;
}
