import { differences } from '@qr-tag/core/editing/draft';
import { startEditing } from '@qr-tag/core/editing/save';
import type { Editing, SaveOutcome } from '@qr-tag/core/editing/save';
import type { Contact, Tag } from '@qr-tag/core/model';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import { newId } from '@/services/ids';
import { useAppDispatch } from '@/store/hooks';
import { saveTag } from '@/store/save-tag';
import { doubtfulNumbers, formValues, readTagForm } from '@/utils/tag-form';
import type { TagFormValues } from '@/utils/tag-form';

/** What the form knows of the server, and how its last save ended. */
interface Status {
  editing: Editing;
  outcome?: SaveOutcome;
}

/** The state of editing `tag`, or a new tag for null. */
export function useTagForm(tag: Tag | null, contact: Contact) {
  const dispatch = useAppDispatch();
  const [opened] = useState(() => startEditing(tag, contact, newId()));
  const [numberInDoubt, setNumberInDoubt] = useState<string>();
  const confirmedNumbers = useRef<string[]>([]);
  const underWay = useRef(false);
  const inputs = useRef(new Map<string, TextInput | null>());

  const { values, status, setFormikState, submitForm, submitCount, isSubmitting } = useFormik({
    initialValues: formValues(opened.base),
    initialStatus: { editing: opened },
    async onSubmit(submitted: TagFormValues, { setStatus, setValues }): Promise<Status | void> {
      const { editing }: Status = status;
      const { draft, errors } = readTagForm(submitted, editing.base);
      const [refused] = Object.keys(errors);
      if (refused) return void setTimeout(() => inputs.current.get(refused)?.focus());
      const unconfirmed = doubtfulNumbers(editing.base, draft).find(
        (number) => !confirmedNumbers.current.includes(number),
      );
      setNumberInDoubt(unconfirmed);
      if (unconfirmed) return;

      setStatus({ editing });
      const { editing: next, ...outcome } = await dispatch(saveTag(editing, draft));
      setStatus({ editing: next, outcome });
      if ('merged' in outcome) void setValues(formValues(outcome.merged, next.base));
      return { editing: next, outcome };
    },
  });
  const { editing, outcome }: Status = status;
  const { draft, errors } = readTagForm(values, editing.base);
  const changes = differences(editing.base, draft);
  const hasUnreadContact = Object.keys(errors).some((path) => path.startsWith('contact.'));
  const mayBeSaved = isSubmitting || editing.unanswered.length > 0;
  const unsaved = changes.length > 0 || hasUnreadContact || mayBeSaved;

  // An untouched form follows the server. An edited one keeps its base, so that it can be refused.
  const isBehind = (tag?.version ?? 0) > editing.version || !shallowEqual(contact, draft.contact);
  const follows = isBehind && !unsaved && !outcome;
  useEffect(() => {
    if (!follows) return;
    const latest = startEditing(tag, contact, opened.clientId);
    setFormikState((form) => ({
      ...form,
      values: formValues(latest.base),
      status: { editing: latest },
    }));
  }, [follows, tag, contact, opened, setFormikState]);

  /** Resolves with nothing if no request was made. `confirmed` is a number that was in doubt. */
  const submit = async (confirmed?: string): Promise<Required<Status> | undefined> => {
    if (underWay.current) return undefined;
    if (confirmed) confirmedNumbers.current.push(confirmed);
    underWay.current = true;
    return submitForm().finally(() => (underWay.current = false));
  };

  const change = (edit: (values: TagFormValues) => Partial<TagFormValues>): void =>
    setFormikState((form) =>
      form.isSubmitting ? form : { ...form, values: { ...form.values, ...edit(form.values) } },
    );

  /** Makes the ref of a field, so that a refused save can put the cursor in it. */
  const fieldRef = (path: string) => (input: TextInput | null) =>
    void inputs.current.set(path, input);

  return {
    values,
    /** What a save would store. A half-typed contact value counts as none. */
    draft,
    errors,
    editing,
    outcome,
    /** Errors are shown from the first try at saving. */
    tried: submitCount > 0,
    /** The form is locked meanwhile, so that "Saved" is true of all that it shows. */
    saving: isSubmitting,
    mayBeSaved,
    unsaved,
    /** Whether leaving would lose more than the choice of a mode. */
    hasInput: hasUnreadContact || changes.length > (draft.mode === editing.base.mode ? 0 : 1),
    numberInDoubt,
    keepEditingNumber: () => setNumberInDoubt(undefined),
    change,
    fieldRef,
    submit,
  };
}
