import { check } from '@qr-tag/core/fields';
import { emailLinkSchema } from '@qr-tag/core/schemas';
import { useFormik } from 'formik';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/inputs/TextField';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/text/Text';
import { useToast } from '@/context/ToastProvider';
import { t } from '@/locales';
import { failureOf } from '@/services/api/failure';
import { useGetServerInfoQuery, useRequestLinkMutation } from '@/store/auth';
import { Welcome } from './Welcome';

/** `children` are the other ways to sign in. */
export function EmailSignIn({ children }: { children?: ReactNode }) {
  const { data: server } = useGetServerInfoQuery();
  const [requestLink, { error, isLoading }] = useRequestLinkMutation();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const showToast = useToast();
  const form = useFormik({
    initialValues: { email: '' },
    validate(values) {
      const checked = check(emailLinkSchema, values);
      return 'fields' in checked ? checked.fields : {};
    },
    async onSubmit(values) {
      const { email } = emailLinkSchema.cast(values);
      if ((await requestLink({ email })).error) return;
      if (sentTo) showToast({ text: t('auth.sent.sentAgain') });
      setSentTo(email);
    },
  });
  const send = (): void => void (isLoading || form.submitForm());
  const notices = (
    <>
      {server?.mail === 'terminal' && <Banner icon="console" text={t('auth.terminal')} />}
      {error && <Banner tone="error" text={failureOf(error).message} />}
    </>
  );

  if (sentTo) {
    return (
      <Welcome
        title={t(`auth.sent.${server?.mail ?? 'smtp'}`)}
        body={t('auth.sent.body', { email: sentTo })}
      >
        {notices}
        <PillButton tone="quiet" label={t('auth.sent.again')} busy={isLoading} onPress={send} />
        <PillButton tone="link" label={t('auth.sent.change')} onPress={() => setSentTo(null)} />
      </Welcome>
    );
  }
  return (
    <Welcome title={t('common.appName')} body={t('auth.tagline')}>
      <RowGroup>
        <TextField
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          value={form.values.email}
          error={form.submitCount > 0 ? form.errors.email : undefined}
          onChangeText={form.handleChange('email')}
          onSubmitEditing={send}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </RowGroup>
      <PillButton label={t('auth.send')} busy={isLoading} onPress={send} />
      {children}
      {notices}
      <Text variant="label" color="muted" centered>
        {t('auth.note')}
      </Text>
    </Welcome>
  );
}
