import type { ContentBlock } from '@worksprig/core/blocks';
import { View } from 'react-native';
import { FileImage, Icon, ImageField, Text, TextField } from '../ui';
import type { BlockDefinitions } from './blockDefinition';
import { InsertableTextField } from './InsertableTextField';
import { DisplayText, RichText } from './RichText';
import { RichTextField } from './RichTextField';

export const CONTENT_BLOCK_DEFINITIONS: BlockDefinitions<ContentBlock> = {
  heading: {
    label: 'Heading',
    icon: 'format-header-1',
    createBlock: () => ({ type: 'heading', text: '' }),
    renderSummary: ({ text }) => (
      <Text variant="title">
        <DisplayText text={text} />
      </Text>
    ),
    renderFields: path => (
      <InsertableTextField name={`${path}.text`} label="Heading text" />
    ),
  },

  text: {
    label: 'Text',
    icon: 'format-text',
    createBlock: () => ({ type: 'text', text: '' }),
    renderSummary: ({ text }) => <RichText source={text} />,
    renderFields: path => <RichTextField name={`${path}.text`} label="Text" />,
  },

  image: {
    label: 'Image',
    icon: 'image-outline',
    createBlock: () => ({ type: 'image', fileId: null, alt: '' }),
    renderSummary: ({ fileId, alt }) =>
      fileId ? (
        <FileImage fileId={fileId} label={alt || 'Image'} className="h-36" />
      ) : (
        <View className="h-20 items-center justify-center rounded-lg bg-raised">
          <Icon name="image-outline" size={28} tone="muted" />
        </View>
      ),
    renderFields: path => (
      <>
        <ImageField name={`${path}.fileId`} label="Picture" />
        <TextField
          name={`${path}.alt`}
          label="Description"
          hint="For people who can’t see the picture."
        />
        <TextField
          name={`${path}.url`}
          label="Link (optional)"
          kind="url"
          placeholder="https://"
        />
      </>
    ),
  },

  button: {
    label: 'Button',
    icon: 'gesture-tap-button',
    createBlock: () => ({ type: 'button', label: '', url: '' }),
    renderSummary: ({ label, url }) => (
      <View className="flex-row items-center gap-3">
        <View className="max-w-full rounded-lg bg-action-tint px-4 py-2">
          <Text variant="label" tone="action">
            <DisplayText text={label || 'Button'} />
          </Text>
        </View>
        <Text variant="small" tone="muted" numberOfLines={1} className="flex-1">
          {url}
        </Text>
      </View>
    ),
    renderFields: path => (
      <>
        <TextField name={`${path}.label`} label="Button label" />
        <TextField
          name={`${path}.url`}
          label="Button link"
          kind="url"
          placeholder="https://"
        />
      </>
    ),
  },

  divider: {
    label: 'Divider',
    icon: 'minus',
    createBlock: () => ({ type: 'divider' }),
    renderSummary: () => <View className="my-1 h-px bg-outline" />,
  },
};
