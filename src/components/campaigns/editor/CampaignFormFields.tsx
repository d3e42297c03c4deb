import type { ContentBlock } from '@worksprig/core/blocks';
import {
  labelMergeTags,
  MAX_CAMPAIGN_BLOCK_COUNT,
} from '@worksprig/core/campaigns';
import {
  BlockEditor,
  CONTENT_BLOCK_DEFINITIONS,
  InsertableTextField,
  TextInserterContext,
  type TextInserter,
} from '../../blocks';
import { TextField } from '../../ui';
import { AudienceField } from './AudienceField';
import { MergeTagButton } from './MergeTagButton';

export const MERGE_TAG_INSERTER: TextInserter = {
  InsertButton: MergeTagButton,
  formatText: labelMergeTags,
};

export function CampaignFormFields() {
  return (
    <TextInserterContext value={MERGE_TAG_INSERTER}>
      <AudienceField />
      <TextField name="senderName" label="Sender name" kind="name" />
      <InsertableTextField name="subject" label="Subject" />
      <InsertableTextField
        name="previewText"
        label="Preview text"
        hint="Inboxes show it after the subject."
      />
      <BlockEditor<ContentBlock>
        name="bodyBlocks"
        label="Content"
        definitions={CONTENT_BLOCK_DEFINITIONS}
        maxBlockCount={MAX_CAMPAIGN_BLOCK_COUNT}
      />
    </TextInserterContext>
  );
}
