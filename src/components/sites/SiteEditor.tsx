import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@worksprig/core/common';
import {
  completeSiteContentSchema,
  findPublishErrors,
  pickSiteContent,
  publishSite,
  type Site,
} from '@worksprig/core/sites';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePublishSite } from '../../hooks/sites/useSiteActions';
import { useSiteAutosave } from '../../hooks/sites/useSiteAutosave';
import { useForm } from '../../hooks/useForm';
import { useIsWide } from '../../hooks/useIsWide';
import {
  Button,
  KeyboardScrollView,
  Notice,
  OnlineButton,
  Page,
  Text,
} from '../ui';
import { SiteConflictSheet } from './SiteConflictSheet';
import { SitePreview } from './SitePreview';
import { describePublishState } from './siteStatus';

interface SiteEditorProps {
  site: Site;
  title: string;
  previewPath?: string;
  /** Fields of a form whose values are the site's content. */
  children: ReactNode;
}

export function SiteEditor({
  site,
  title,
  previewPath,
  children,
}: SiteEditorProps) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const publish = usePublishSite();
  const form = useForm({
    schema: completeSiteContentSchema,
    initialValues: pickSiteContent(site),
    onSubmit: saveAndPublish,
  });
  const autosave = useSiteAutosave(site, form.values, form.setValues);

  async function saveAndPublish(): Promise<void> {
    const savedSite = await autosave.saveChanges();
    if (savedSite) {
      await publish.run(savedSite);
    }
  }

  async function openPreview() {
    if (await autosave.saveChanges()) {
      navigation.navigate('SitePreview', { id: site.id, page: previewPath });
    }
  }

  const footer = (
    <>
      {autosave.failure ? (
        <Notice
          status="danger"
          message={`Your latest changes aren’t saved. ${autosave.failure}`}
          action={
            <Button
              label="Retry"
              variant="link"
              onPress={autosave.saveChanges}
            />
          }
        />
      ) : null}
      {form.submitCount > 0 && !form.isValid && (
        <Text variant="small" tone="danger-ink">
          {Object.values(findPublishErrors(form.values.pages))[0] ??
            'Check the fields marked in red.'}
        </Text>
      )}
      <View className="flex-row items-start justify-end gap-3">
        {!isWide && (
          <Button
            label="Preview"
            variant="secondary"
            className="flex-1"
            isDisabled={!autosave.isValid}
            onPress={openPreview}
          />
        )}
        <OnlineButton
          operation={publishSite}
          label="Publish"
          className={isWide ? 'min-w-48' : 'flex-1'}
          isDisabled={autosave.isSaved && !site.hasUnpublishedChanges}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
    </>
  );

  return (
    <Page
      title={title}
      subtitle={joinDetails(
        autosave.statusLabel,
        autosave.isSaved && describePublishState(site),
      )}
      layout="fill"
      footer={footer}
    >
      <View className="flex-1 flex-row">
        <View className={isWide ? 'w-5/12 max-w-[460px]' : 'flex-1'}>
          <KeyboardScrollView contentContainerClassName="w-full max-w-2xl gap-4 self-center p-4">
            <FormikProvider value={form}>{children}</FormikProvider>
          </KeyboardScrollView>
        </View>
        {isWide && (
          <View className="flex-1 border-l border-line">
            <SitePreview site={autosave.saved} path={previewPath} />
          </View>
        )}
      </View>
      {autosave.conflict && <SiteConflictSheet conflict={autosave.conflict} />}
    </Page>
  );
}
