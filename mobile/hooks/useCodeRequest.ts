import { CODE_LIFE } from '@qr-tag/core/account';
import type { CodeRequested } from '@qr-tag/core/account';
import { SECOND } from '@qr-tag/core/limits';
import { useEffect, useState } from 'react';
import { currentLanguage } from '@/locales';
import { failureOf } from '@/services/api/failure';
import type { Setback } from '@/services/api/failure';
import { newId } from '@/services/ids';
import {
  forgetAwaitedCode,
  keepAwaitedCode,
  readAwaitedCode,
} from '@/services/session/awaited-code';
import type { AwaitedCode, CodePurpose } from '@/services/session/awaited-code';
import { api } from '@/store/api';
import { useTask } from './useTask';

const ROUTES = { signIn: '/auth/email-link', newEmail: '/me/email' };

interface Asking {
  purpose: CodePurpose;
  email: string;
  requestId: string;
}

const { useRequestCodeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<CodeRequested, Asking>({
      query: ({ purpose, ...asking }) => ({
        url: ROUTES[purpose],
        method: 'POST',
        data: { ...asking, language: currentLanguage() },
      }),
      invalidatesTags: (_answer, failure) => (failure?.code === 'sign_in_again' ? ['Account'] : []),
    }),
  }),
});

export interface CodeMailing {
  /** Set once a mail is on its way. */
  awaited: AwaitedCode | null;
  /** Counts the mails sent from this screen. */
  mailsSent: number;
  sending: boolean;
  failure: Setback | undefined;
  send(email: string): void;
  /** Goes back to before any mail was asked for, and clears the failure. */
  startOver(): void;
}

/** Asks the server to mail a code that the owner will type on this device. */
export function useCodeRequest(purpose: CodePurpose): CodeMailing {
  const [awaited, setAwaited] = useState(() => readAwaitedCode(purpose));
  // With one id for every try, a late mail's code works, as does one whose answer was lost.
  const [requestId] = useState(() => awaited?.requestId ?? newId());
  const [mailsSent, setMailsSent] = useState(awaited ? 1 : 0);
  const [requestCode, { error, reset }] = useRequestCodeMutation();
  const task = useTask<'send'>();
  const failure = error && failureOf(error);

  const wait = failure?.retryAfter;
  useEffect(() => {
    const timer = wait && setTimeout(reset, wait * SECOND);
    return () => clearTimeout(timer);
  }, [wait, reset]);

  return {
    awaited,
    mailsSent,
    failure,
    sending: task.running !== null,
    send: (email) =>
      task.run('send', async () => {
        const answer = await requestCode({ purpose, email, requestId }).unwrap();
        const sent = { ...answer, email, until: Date.now() + CODE_LIFE };
        keepAwaitedCode(purpose, sent);
        setAwaited(sent);
        setMailsSent(mailsSent + 1);
      }),
    startOver() {
      forgetAwaitedCode(purpose);
      setAwaited(null);
      setMailsSent(0);
      reset();
    },
  };
}
