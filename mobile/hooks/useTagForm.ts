import type { Mode, Tag, TagDetails } from '@qr-tag/core/model';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { failureOf } from '@/services/api/failure';
import type { Failure } from '@/services/api/failure';
import { feelSuccess } from '@/services/display/haptics';
import { newId } from '@/services/ids';
import { selectContact } from '@/store/account';
import { api } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveTag } from '@/store/save-tag';
import { describeChanges } from '@/utils/describe-changes';
import { detailsOf, mergeDetails, sameDetails } from '@/utils/tag-changes';
import { BLANK_TAG, changedContact, NO_CONTACT, readTagForm } from '@/utils/tag-form';
import type { TagFormValues } from '@/utils/tag-form';

export type ChangeForm = (
  edit: Partial<TagFormValues> | ((values: TagFormValues) => Partial<TagFormValues>),
) => void;

/** Makes the ref of a field, so that a refused save can put the cursor in it. */
export type FieldRef = (path: string) => (input: TextInput | null) => void;

type OnSaved = (tag: Tag) => void;

export type TagForm = ReturnType<typeof useTagForm>;

const valuesOf = (tag: TagDetails): TagFormValues => ({ ...detailsOf(tag), contact: {} });

/** The state of editing `tag`, or a new tag for null. */
export function useTagForm(tag: Tag | null) {
  const dispatch = useAppDispatch();
  const savedContact = useAppSelector(selectContact) ?? NO_CONTACT;
  const [base, setBase] = useState(tag);
  const [clientId] = useState(newId);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [changedElsewhere, setChangedElsewhere] = useState<string[]>([]);
  const [inDoubt, setInDoubt] = useState<TagDetails[]>([]);
  const underWay = useRef<{ onSaved: OnSaved; switchTo?: Mode } | null>(null);
  const inputs = useRef(new Map<string, TextInput | null>());

  const { values, setValues, submitForm, submitCount, isSubmitting } = useFormik({
    initialValues: valuesOf(base ?? BLANK_TAG),
    validateOnChange: false,
    async onSubmit(submitted) {
      const switchTo = underWay.current?.switchTo;
      const { draft, errors } = readTagForm(
        { ...submitted, mode: switchTo ?? submitted.mode },
        savedContact,
      );
      const [refused] = Object.keys(errors);
      if (refused) return inputs.current.get(refused)?.focus();
      setFailure(null);
      setChangedElsewhere([]);
      try {
        const outcome = await dispatch(
          saveTag({ ...draft, base, clientId, switchTo, unanswered: inDoubt }),
        );
        if ('saved' in outcome) {
          feelSuccess();
          return underWay.current?.onSaved(outcome.saved);
        }
        const { before, latest } = outcome;
        change((typed) => mergeDetails(before, typed, latest));
        setBase(latest);
        setInDoubt([]);
        setChangedElsewhere(describeChanges(before, latest));
      } catch (error) {
        const problem = failureOf(error);
        setFailure(problem);
        if (problem.code === 'plan_limit') {
          dispatch(api.util.invalidateTags(['Account', 'Tag']));
          router.navigate('/paywall');
        } else {
          setInDoubt([...inDoubt, draft.details]);
        }
      }
    },
  });

  const change: ChangeForm = useCallback(
    (edit) =>
      void setValues((now) => ({ ...now, ...(typeof edit === 'function' ? edit(now) : edit) })),
    [setValues],
  );
  const fieldRef: FieldRef = useCallback(
    (path) => (input) => void inputs.current.set(path, input),
    [],
  );

  const { draft, errors } = useMemo(
    () => readTagForm(values, savedContact),
    [values, savedContact],
  );
  const contact = useMemo(() => ({ ...savedContact, ...draft.contact }), [savedContact, draft]);
  const edited =
    !sameDetails(base ?? BLANK_TAG, values) ||
    Object.keys(changedContact(savedContact, draft.contact)).length > 0 ||
    Object.keys(errors).some((path) => path.startsWith('contact.'));

  // An untouched form follows the tag. An edited one keeps its version, so the server can refuse it.
  const mayFollow = !edited && !isSubmitting && inDoubt.length === 0;
  const followed = mayFollow && tag && tag.version > (base?.version ?? 0) ? tag : null;
  useEffect(() => {
    if (!followed) return;
    change(detailsOf(followed));
    // eslint-disable-next-line react-hooks/set-state-in-effect -- moves in step with Formik's state
    setBase(followed);
  }, [followed, change]);

  const save = async (onSaved: OnSaved, switchTo?: Mode): Promise<void> => {
    if (underWay.current) return;
    underWay.current = { onSaved, switchTo };
    await submitForm();
    underWay.current = null;
  };

  return {
    values,
    savedContact,
    /** The contact details as Save would leave them. A half-typed value counts as none. */
    contact,
    errors,
    /** Errors are shown from the first try at saving. */
    tried: submitCount > 0,
    edited,
    saving: isSubmitting,
    failure,
    changedElsewhere,
    change,
    fieldRef,
    save,
  };
}
