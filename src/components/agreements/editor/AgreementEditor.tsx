import {
  findSendErrors,
  sendAgreement,
  type Agreement,
} from '@worksprig/core/agreements';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';
import { usePdfPreview } from '../../../hooks/agreements/useAgreements';
import {
  useDraftForm,
  type DraftFormOptions,
} from '../../../hooks/agreements/useDraftForm';
import { useAction } from '../../../hooks/useAction';
import { useBackButton } from '../../../hooks/useBackButton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Button, Notice, OnlineButton, Page, QueryView } from '../../ui';
import { SaveTemplateSheet } from '../SaveTemplateSheet';
import { FieldsStep } from './FieldsStep';
import { ReviewStep } from './ReviewStep';
import { SignersStep } from './SignersStep';

const STEPS = {
  signers: { number: 1, title: 'Who signs?' },
  fields: { number: 2, title: 'Place fields' },
  review: { number: 3, title: 'Review and send' },
};

export function AgreementEditor(options: DraftFormOptions) {
  const isOnline = useIsOnline();
  const { form, revealErrors, saveDraft, saveForLater } = useDraftForm(options);
  const preview = usePdfPreview(form.values.fileRef);
  const [step, setStep] = useState<keyof typeof STEPS>('signers');
  const [isErrorShown, setIsErrorShown] = useState(false);
  const [templateSource, setTemplateSource] = useState<Agreement>();

  const missingContent = findSendErrors(form.values)[step];
  const stepError = form.isValid
    ? missingContent
    : 'Check the fields marked in red.';
  const errorMessage: string | undefined =
    (isErrorShown && stepError) || form.status;

  function openStep(newStep: typeof step) {
    setStep(newStep);
    setIsErrorShown(false);
    form.setStatus(undefined);
  }

  /** No step is left with an invalid field, so an error is never hidden on another step. */
  async function runIfValid(action: () => unknown) {
    if (Object.keys(await revealErrors()).length > 0) {
      setIsErrorShown(true);
    } else {
      action();
    }
  }

  const openPreviousStep = () =>
    openStep(step === 'review' ? 'fields' : 'signers');
  const openNextStep = () =>
    missingContent
      ? setIsErrorShown(true)
      : openStep(step === 'signers' ? 'fields' : 'review');
  useBackButton(step !== 'signers', () => runIfValid(openPreviousStep));

  const startTemplate = useAction(async () => {
    setTemplateSource(await saveDraft(form.values));
    form.resetForm({ values: form.values });
  });

  const footer = (
    <View className="w-full max-w-[640px] gap-2 self-center">
      {errorMessage ? <Notice status="danger" message={errorMessage} /> : null}
      <View className="flex-row items-start gap-3">
        {step !== 'signers' && (
          <Button
            label="Previous"
            variant="secondary"
            onPress={() => runIfValid(openPreviousStep)}
          />
        )}
        {step === 'review' ? (
          <OnlineButton
            operation={sendAgreement}
            label="Send"
            icon="send-outline"
            className="flex-1"
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        ) : (
          <Button
            label="Next"
            className="flex-1"
            onPress={() => runIfValid(openNextStep)}
          />
        )}
      </View>
    </View>
  );
  return (
    <FormikProvider value={form}>
      <Page
        title={STEPS[step].title}
        subtitle={`Step ${STEPS[step].number} of ${STEPS.review.number}`}
        layout={step === 'fields' ? 'fill' : 'form'}
        footer={footer}
        actions={
          <Button
            label="Save draft"
            variant="link"
            isLoading={saveForLater.isPending}
            isDisabled={!isOnline || form.isSubmitting}
            onPress={() => runIfValid(saveForLater.run)}
          />
        }
      >
        {step === 'signers' && <SignersStep preview={preview.data} />}
        {step === 'fields' && (
          <QueryView query={preview}>
            {({ pages }) => <FieldsStep pages={pages} />}
          </QueryView>
        )}
        {step === 'review' && (
          <ReviewStep
            hasDigitalSignature={preview.data?.hasDigitalSignature ?? false}
            onSaveTemplate={() => runIfValid(startTemplate.run)}
          />
        )}
      </Page>
      {templateSource && (
        <SaveTemplateSheet
          agreement={templateSource}
          onClose={() => setTemplateSource(undefined)}
        />
      )}
    </FormikProvider>
  );
}
