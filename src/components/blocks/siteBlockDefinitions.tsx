import type { SiteBlock } from '@worksprig/core/blocks';
import { joinDetails } from '@worksprig/core/common';
import { View } from 'react-native';
import { FileImage, Text, TextField } from '../ui';
import type { BlockDefinitions } from './blockDefinition';
import { CONTENT_BLOCK_DEFINITIONS } from './contentBlockDefinitions';
import { LinkedRecordField, LinkedRecordSummary } from './LinkedRecord';
import {
  ButtonFields,
  CardsFields,
  GalleryFields,
  PictureFields,
  SiteLinkField,
} from './SiteBlockFields';

export const SITE_BLOCK_DEFINITIONS: BlockDefinitions<SiteBlock> = {
  hero: {
    label: 'Hero',
    icon: 'page-layout-header',
    createBlock: () => ({
      type: 'hero',
      heading: '',
      text: '',
      fileId: null,
      alt: '',
      label: '',
      url: '',
    }),
    renderSummary: ({ heading, text, fileId, alt }) => (
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <Text variant="title">{heading}</Text>
          <Text variant="small" tone="muted" numberOfLines={3}>
            {text}
          </Text>
        </View>
        {fileId ? (
          <FileImage
            fileId={fileId}
            label={alt || 'Picture'}
            width={320}
            className="h-24 w-24"
          />
        ) : null}
      </View>
    ),
    renderFields: path => (
      <>
        <TextField name={`${path}.heading`} label="Headline" />
        <TextField name={`${path}.text`} label="Introduction" multiline />
        <PictureFields path={path} />
        <ButtonFields path={path} />
      </>
    ),
  },

  ...CONTENT_BLOCK_DEFINITIONS,

  image: {
    ...CONTENT_BLOCK_DEFINITIONS.image,
    renderFields: path => (
      <>
        <PictureFields path={path} />
        <SiteLinkField name={`${path}.url`} label="Link (optional)" />
      </>
    ),
  },

  button: {
    ...CONTENT_BLOCK_DEFINITIONS.button,
    renderFields: path => <ButtonFields path={path} />,
  },

  cards: {
    label: 'Cards',
    icon: 'view-column-outline',
    createBlock: () => ({ type: 'cards', cards: [{ title: '', text: '' }] }),
    renderSummary: ({ cards }) => (
      <Text variant="heading">
        {joinDetails(...cards.map(card => card.title))}
      </Text>
    ),
    renderFields: path => <CardsFields path={path} />,
  },

  gallery: {
    label: 'Gallery',
    icon: 'image-multiple-outline',
    createBlock: () => ({ type: 'gallery', images: [] }),
    renderSummary: ({ images }) => (
      <View className="flex-row flex-wrap gap-2">
        {images.map(({ fileId, alt }, index) => (
          <FileImage
            key={index}
            fileId={fileId}
            label={alt || 'Picture'}
            width={320}
            className="h-20 w-20"
          />
        ))}
      </View>
    ),
    renderFields: path => <GalleryFields path={path} />,
  },

  booking: {
    label: 'Booking',
    icon: 'calendar-check-outline',
    createBlock: () => ({ type: 'booking', bookingPageId: null }),
    renderSummary: block => (
      <LinkedRecordSummary kind="bookingPage" id={block.bookingPageId} />
    ),
    renderFields: path => (
      <LinkedRecordField kind="bookingPage" name={`${path}.bookingPageId`} />
    ),
  },

  mailingList: {
    label: 'Mailing list',
    icon: 'playlist-check',
    createBlock: () => ({ type: 'mailingList', mailingListId: null }),
    renderSummary: block => (
      <LinkedRecordSummary kind="mailingList" id={block.mailingListId} />
    ),
    renderFields: path => (
      <LinkedRecordField kind="mailingList" name={`${path}.mailingListId`} />
    ),
  },

  enquiry: {
    label: 'Enquiry form',
    icon: 'message-text-outline',
    createBlock: () => ({
      type: 'enquiry',
      heading: 'Send us a message',
      text: '',
    }),
    renderSummary: ({ heading }) => (
      <View className="gap-1">
        <Text variant="heading">{heading}</Text>
        <Text variant="small" tone="muted">
          Each message makes a contact and a follow-up.
        </Text>
      </View>
    ),
    renderFields: path => (
      <>
        <TextField name={`${path}.heading`} label="Form heading" />
        <TextField name={`${path}.text`} label="Introduction" multiline />
      </>
    ),
  },
};
