import { useNavigation } from '@react-navigation/native';
import {
  campaignFieldsSchema,
  completeCampaignSchema,
  getCampaignTitle,
  sendCampaign,
  type Campaign,
} from '@worksprig/core/campaigns';
import { joinDetails, validateInput } from '@worksprig/core/common';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';
import { useCampaignAutosave } from '../../../hooks/campaigns/useCampaignAutosave';
import { useForm } from '../../../hooks/useForm';
import { useIsWide } from '../../../hooks/useIsWide';
import { Button, KeyboardScrollView, OnlineButton, Page, Text } from '../../ui';
import { STATUS_BADGES } from '../campaignLabels';
import { MailPreview } from '../preview/MailPreview';
import { SendSheet } from '../send/SendSheet';
import { AutosaveNotice, describeSaveState } from './AutosaveNotice';
import { CampaignFormFields } from './CampaignFormFields';

interface CampaignEditorProps {
  campaign: Campaign;
  /** Called once the campaign is sent or scheduled. */
  onDone(): void;
}

export function CampaignEditor({ campaign, onDone }: CampaignEditorProps) {
  const { id, status } = campaign;
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [isReviewing, setIsReviewing] = useState(false);
  const isScheduled = status === 'scheduled';
  const form = useForm({
    schema: completeCampaignSchema,
    initialValues: campaignFieldsSchema.parse(campaign),
    onSubmit: finishEditing,
  });
  const autosave = useCampaignAutosave(campaign, form.values, form.setValues);

  async function finishEditing(): Promise<void> {
    if (!(await autosave.saveChanges())) {
      return;
    }
    if (isScheduled) {
      onDone();
    } else {
      setIsReviewing(true);
    }
  }

  async function openPreview() {
    await autosave.saveChanges();
    navigation.navigate('CampaignPreview', { id });
  }

  // The invalid block may be scrolled out of view, so the footer repeats its error.
  const validation = validateInput(completeCampaignSchema, form.values);
  const footer = (
    <>
      <AutosaveNotice autosave={autosave} />
      {form.submitCount > 0 && !validation.success && (
        <Text variant="small" tone="danger-ink">
          {`Not ready to send. ${Object.values(validation.errors)[0]}`}
        </Text>
      )}
      <View className="flex-row items-start justify-end gap-3">
        {!isWide && (
          <Button
            label="Preview"
            variant="secondary"
            className="grow"
            onPress={openPreview}
          />
        )}
        <OnlineButton
          operation={sendCampaign}
          label={isScheduled ? 'Done' : 'Review and send'}
          className={isWide ? 'min-w-48' : 'shrink grow'}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
    </>
  );

  return (
    <Page
      title={getCampaignTitle(form.values)}
      subtitle={joinDetails(
        STATUS_BADGES[status].label,
        describeSaveState(autosave),
      )}
      layout="fill"
      footer={footer}
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <KeyboardScrollView contentContainerClassName="w-full max-w-2xl gap-4 self-center p-4">
            <FormikProvider value={form}>
              <CampaignFormFields />
            </FormikProvider>
          </KeyboardScrollView>
        </View>
        {isWide && (
          <View className="flex-1 border-l border-line p-4">
            <MailPreview campaignId={id} />
          </View>
        )}
      </View>
      {isReviewing && (
        <SendSheet
          campaign={autosave.saved}
          onSent={onDone}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Page>
  );
}
