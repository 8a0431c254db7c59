import type { Mailbox } from './mailbox';

/** The next mail to an address that holds a code to type, with the token of its link, if any. */
export async function takeCode(mailbox: Mailbox, to: string, subject = /^(?:Sign in|Confirm)/) {
  const { text } = await mailbox.take(to, subject);
  return { code: /^\d{8}$/m.exec(text)![0], token: /#token=(\S+)/.exec(text)?.[1] };
}

export const otherThan = (code: string) => (code === '00000000' ? '00000001' : '00000000');
