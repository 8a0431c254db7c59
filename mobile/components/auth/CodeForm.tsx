import { typedCodeSchema } from '@qr-tag/core/account';
import type { TypedCode } from '@qr-tag/core/account';
import { check } from '@qr-tag/core/fields';
import { useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/inputs/TextField';
import { RowGroup } from '@/components/rows/RowGroup';
import type { CodeMailing } from '@/hooks/useCodeRequest';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { fieldErrors } from '@/utils/field-errors';
import { TerminalNotice } from './TerminalNotice';

interface CodeEntryProps {
  submitLabel: string;
  /** A rejection is shown at the field. */
  onCode: (typed: TypedCode) => Promise<unknown>;
}

/** Takes the mailed code, and offers to send another. It shows once a mail is on its way. */
export function CodeForm({ request, ...entry }: CodeEntryProps & { request: CodeMailing }) {
  const { awaited, mailsSent, failure } = request;
  if (!awaited) return null;
  return (
    <>
      <TerminalNotice />
      {awaited.delayed && <Banner tone="warning" text={t('auth.code.delayed')} />}
      {!awaited.delayed && !failure && mailsSent > 1 && <Banner text={t('auth.code.sentAgain')} />}
      <CodeEntry key={mailsSent} requestId={awaited.requestId} {...entry} />
      {failure && <Banner tone="error" text={failure.fields?.email ?? failure.message} />}
      <PillButton
        tone="quiet"
        label={t('auth.code.again')}
        busy={request.sending}
        onPress={() => request.send(awaited.email)}
      />
    </>
  );
}

function CodeEntry({ requestId, submitLabel, onCode }: CodeEntryProps & { requestId: string }) {
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState<string | null>(null);
  const task = useTask<'try'>((error) => {
    const { fields, message } = failureOf(error);
    return fields?.code ?? message;
  });
  const read = (code: string) => check(typedCodeSchema, { requestId, code });

  function submit(code: string): void {
    const checked = read(code);
    setTried(code);
    if ('value' in checked) task.run('try', () => onCode(checked.value));
  }

  const fault = fieldErrors(read(typed)).code ?? task.error;
  return (
    <>
      <RowGroup>
        <TextField
          label={t('auth.code.label')}
          value={typed}
          error={typed === tried ? fault : undefined}
          onChangeText={(code) => {
            setTyped(code);
            if ('value' in read(code)) submit(code);
          }}
          onSubmitEditing={() => submit(typed)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="go"
        />
      </RowGroup>
      <PillButton label={submitLabel} busy={task.running !== null} onPress={() => submit(typed)} />
    </>
  );
}
