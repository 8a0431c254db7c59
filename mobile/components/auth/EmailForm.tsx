import { codeRequestSchema } from '@qr-tag/core/account';
import { check } from '@qr-tag/core/fields';
import { useFormik } from 'formik';
import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/inputs/TextField';
import { RowGroup } from '@/components/rows/RowGroup';
import type { CodeMailing } from '@/hooks/useCodeRequest';
import { t } from '@/locales';
import { fieldErrors } from '@/utils/field-errors';

interface EmailFormProps {
  label: string;
  sendLabel: string;
  request: CodeMailing;
}

/** Takes the address that a code is mailed to. */
export function EmailForm({ label, sendLabel, request }: EmailFormProps) {
  const form = useFormik({
    initialValues: { email: '' },
    validate: (values) => fieldErrors(check(codeRequestSchema, values)),
    onSubmit: async (values) => request.send(codeRequestSchema.cast(values).email),
  });
  const send = (): void => void form.submitForm();
  const { failure } = request;
  const refusal = failure?.fields?.email;
  return (
    <>
      <RowGroup>
        <TextField
          label={label}
          placeholder={t('auth.emailPlaceholder')}
          value={form.values.email}
          error={refusal ?? (form.submitCount > 0 ? form.errors.email : undefined)}
          onChangeText={(email) => {
            if (failure) request.startOver();
            void form.setValues({ email });
          }}
          onSubmitEditing={send}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </RowGroup>
      {failure && !refusal && <Banner tone="error" text={failure.message} />}
      <PillButton label={sendLabel} busy={request.sending} onPress={send} />
    </>
  );
}
