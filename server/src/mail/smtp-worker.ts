/** Composing and sending one mail takes as long as serving ten pages, so it has its own thread. */
import { createTransport } from 'nodemailer';
import type { SendMailOptions } from 'nodemailer';
import { workerData } from 'piscina';

/** What a thrown error would lose on its way to the other thread. */
export interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

const transport = createTransport(workerData);

export default function send(mail: SendMailOptions): Promise<SmtpFailure | null> {
  return transport.sendMail(mail).then(
    () => null,
    ({ code, command, responseCode }: SmtpFailure) => ({ code, command, responseCode }),
  );
}
