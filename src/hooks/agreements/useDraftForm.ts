import {
  agreementContentSchema,
  createAgreement,
  sendAgreement,
  updateAgreement,
  type Agreement,
  type Signer,
} from '@worksprig/core/agreements';
import { setNestedObjectValues } from 'formik';
import { useRef } from 'react';
import { showToast } from '../../components/ui';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { useDiscardGuard } from '../useDiscardGuard';
import { useForm } from '../useForm';

export type DraftSigner = Pick<Signer, 'id' | 'name' | 'email' | 'order'>;

export interface DraftValues extends Pick<
  Agreement,
  'title' | 'fileRef' | 'message' | 'expiryDays' | 'expiresAt' | 'fields'
> {
  signers: DraftSigner[];
}

export interface DraftFormOptions {
  /** Absent for an agreement that has not been saved yet. */
  draftId?: string;
  initialValues: DraftValues;
  /** Called once the agreement is sent, or saved for later. */
  onDone(agreementId: string): void;
}

export function pickDraftValues({
  title,
  fileRef,
  message,
  expiryDays,
  expiresAt,
  signers,
  fields,
}: Agreement): DraftValues {
  return {
    title,
    fileRef,
    message,
    expiryDays,
    expiresAt,
    fields,
    signers: signers.map(({ id, name, email, order }) => ({
      id,
      name,
      email,
      order,
    })),
  };
}

export function useDraftForm({
  draftId,
  initialValues,
  onDone,
}: DraftFormOptions) {
  const call = useApiCall();
  // Set by the first save, so that a retry after a failed send updates that draft.
  const savedId = useRef(draftId);

  async function saveDraft(values: DraftValues): Promise<Agreement> {
    const draft = savedId.current
      ? await call(updateAgreement, { ...values, id: savedId.current })
      : await call(createAgreement, values);
    savedId.current = draft.id;
    return draft;
  }

  const form = useForm({
    schema: agreementContentSchema,
    initialValues,
    async onSubmit(): Promise<void> {
      const { id, signers } = await saveDraft(form.values);
      await call(sendAgreement, { id });
      showToast(`Sent to ${signers[0]?.name}`);
      onDone(id);
    },
  });

  /** Shows each error beside its field, and returns the errors. */
  async function revealErrors() {
    const errors = await form.validateForm();
    form.setTouched(setNestedObjectValues(errors, true), false);
    return errors;
  }

  const saveForLater = useAction(async () => {
    const { id } = await saveDraft(form.values);
    showToast('Draft saved');
    onDone(id);
  });

  useDiscardGuard(form.dirty && !form.isSubmitting && !saveForLater.isPending);
  return { form, revealErrors, saveDraft, saveForLater };
}
