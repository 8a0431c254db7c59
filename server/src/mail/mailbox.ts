/** The inbox behind an address. Limits count by it, so that plus-addresses cannot multiply them. */
export function mailboxOf(email: string): string {
  return email.toLowerCase().replace(/\+[^@]*@/, '@');
}
