import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraft } from './useDraft';
import { parseFormValues } from '../../../domain/itemFormValues';
import { INCOMPLETE_INPUT_ERRORS } from '../../../domain/numberInput';
import { useInputFormat } from '../../../hooks/useInputFormat';
import { useNow } from '../../../hooks/useNow';

/** The validated fields in display order, by the step of Add Item that shows them. */
export const FIELDS_BY_STEP = {
  photos: ['photoIds'],
  category: ['category'],
  details: [
    'brand',
    'model',
    'materials',
    'condition',
    'regMonth',
    'coeExpiry',
    'mileageKm',
    'boxContents',
    'stockReference',
    'notes',
  ],
  price: ['ownPrice'],
};
const ALL_FIELDS = Object.values(FIELDS_BY_STEP).flat();

/** The values, validation and saving that Add Item and Edit Item share. */
export function useItemForm(draftKey, initialDraft) {
  const { t } = useTranslation('itemForm');
  const { completeDraft, ...draftState } = useDraft(draftKey, initialDraft);
  const [submittedFields, setSubmittedFields] = useState([]);
  // A new object for each failed validation, so that each one scrolls to its field.
  const [firstInvalidField, setFirstInvalidField] = useState(null);
  const [saveStatus, setSaveStatus] = useState('idle');
  const isSavingRef = useRef(false);
  const { values } = draftState.draft;
  const { fields, errors } = parseFormValues(values, useInputFormat(), useNow());

  /** Merges in the values that `getChanges` returns for the latest ones. */
  function updateValues(getChanges) {
    draftState.setDraft((draft) => ({
      ...draft,
      values: { ...draft.values, ...getChanges(draft.values) },
    }));
  }

  function getError(name) {
    const code = errors[name];
    const isHidden = INCOMPLETE_INPUT_ERRORS.includes(code) && !submittedFields.includes(name);
    return code && !isHidden ? t([`errors.${name}.${code}`, 'errors.invalid']) : undefined;
  }

  /** Shows every error of the fields `names`, and returns whether there is none. */
  function validateFields(names) {
    const invalidNames = names.filter((name) => name in errors);
    setSubmittedFields(invalidNames);
    setFirstInvalidField(invalidNames.length > 0 ? { name: invalidNames[0] } : null);
    return invalidNames.length === 0;
  }

  /** Calls `saveFields` if the form is valid and not yet saving. Resolves to whether it saved. */
  async function submitForm(saveFields) {
    if (isSavingRef.current || !validateFields(ALL_FIELDS)) return false;
    isSavingRef.current = true;
    setSaveStatus('saving');
    try {
      await saveFields(fields);
    } catch {
      isSavingRef.current = false;
      setSaveStatus('failed');
      return false;
    }
    await completeDraft();
    return true;
  }

  return {
    ...draftState,
    values,
    fields,
    errors,
    submittedFields,
    firstInvalidField,
    saveStatus,
    updateValues,
    setValues: (changes) => updateValues(() => changes),
    getError,
    validateFields,
    resetValidation: () => validateFields([]),
    submitForm,
  };
}
