import { profileSchema } from '@qr-tag/core/account';
import { check } from '@qr-tag/core/fields';
import { MAX_LENGTH } from '@qr-tag/core/limits';
import type { User } from '@qr-tag/core/model';
import { router } from 'expo-router';
import { useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { TextField } from '@/components/inputs/TextField';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToast } from '@/context/ToastProvider';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { useEditProfileMutation } from '@/store/profile-api';
import { fieldErrors } from '@/utils/field-errors';

export function AccountSection({ user }: { user: User }) {
  const toast = useToast();
  const [saveProfile] = useEditProfileMutation();
  /** Null while the field follows the saved alias. */
  const [typed, setTyped] = useState<string | null>(null);
  const [sent, setSent] = useState<string | null>(null);
  const task = useTask<'save'>();
  const alias = typed ?? user.alias;
  const isUnsaved = alias !== user.alias;
  const { question } = useLeaveGuard(isUnsaved);
  const checked = check(profileSchema, { alias });

  function save(): void {
    if ('fields' in checked) return;
    task.run('save', async () => {
      setSent(alias);
      await saveProfile(checked.value).unwrap();
      setTyped((latest) => (latest === alias ? null : latest));
      toast({ text: t('settings.aliasSaved') });
    });
  }

  const saveError = isUnsaved && alias === sent ? task.error : undefined;
  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        <TextField
          label={t('settings.alias')}
          aside={t('settings.aliasAside')}
          placeholder={t('settings.aliasPlaceholder')}
          limit={MAX_LENGTH.alias}
          value={alias}
          error={fieldErrors(checked).alias ?? saveError}
          returnKeyType="done"
          onChangeText={setTyped}
          onSubmitEditing={save}
        />
        {user.email && <Row caption={t('settings.signedInAs')} label={user.email} />}
        <Row
          icon="at"
          label={t(user.email ? 'settings.email.change' : 'settings.email.add')}
          onPress={() => router.push('/change-email')}
        />
      </RowGroup>
      {isUnsaved && (
        <PillButton label={t('settings.saveAlias')} busy={task.running !== null} onPress={save} />
      )}
      {question && <DiscardDialog {...question} />}
    </Section>
  );
}
