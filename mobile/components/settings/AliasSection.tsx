import { MAX_LENGTH } from '@qr-tag/core/limits';
import type { User } from '@qr-tag/core/model';
import { profileSchema } from '@qr-tag/core/schemas';
import { useState } from 'react';
import type { ValidationError } from 'yup';
import { PillButton } from '@/components/buttons/PillButton';
import { TextField } from '@/components/inputs/TextField';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToast } from '@/context/ToastProvider';
import { useTask } from '@/hooks/useTask';
import { t } from '@/locales';
import { useEditProfileMutation } from '@/store/profile-api';

export function AliasSection({ user }: { user: User }) {
  const toast = useToast();
  const [saveProfile] = useEditProfileMutation();
  /** Null while the field follows the saved alias. */
  const [typed, setTyped] = useState<string | null>(null);
  const task = useTask<'save'>((error) => (error as ValidationError).message);

  const save = (): void =>
    task.run('save', async () => {
      await saveProfile(await profileSchema.validate({ alias: typed ?? user.alias })).unwrap();
      setTyped((latest) => (latest === typed ? null : latest));
      toast({ text: t('settings.aliasSaved') });
    });

  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        <TextField
          label={t('settings.alias')}
          aside={t('settings.aliasAside')}
          placeholder={t('settings.aliasPlaceholder')}
          limit={MAX_LENGTH.alias}
          value={typed ?? user.alias}
          error={task.error}
          returnKeyType="done"
          onChangeText={setTyped}
          onSubmitEditing={save}
        />
        {user.email && <Row caption={t('settings.signedInAs')} label={user.email} />}
      </RowGroup>
      {typed !== null && typed !== user.alias && (
        <PillButton label={t('settings.saveAlias')} busy={task.running !== null} onPress={save} />
      )}
    </Section>
  );
}
