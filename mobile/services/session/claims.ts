import { jwtDecode } from 'jwt-decode';

interface Claims {
  /** Names the sign-in, and stays the same when its token is refreshed. */
  sid?: string;
  /** The owner's id. */
  sub?: string;
  exp?: number;
}

/** A damaged token has no claims. The server then refuses it, which leads to Sign in. */
export function claimsOf(token: string | null): Claims {
  try {
    return token ? jwtDecode<Claims>(token) : {};
  } catch {
    return {};
  }
}
