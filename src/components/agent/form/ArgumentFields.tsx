import {
  listArgumentFields,
  type AgentStep,
  type AgentStepForm,
  type ArgumentField,
  type ToolArguments,
} from '@worksprig/core/agent';
import type { ContentBlock, SiteBlock } from '@worksprig/core/blocks';
import { MAX_CAMPAIGN_BLOCK_COUNT } from '@worksprig/core/campaigns';
import { MAX_PAGE_BLOCK_COUNT } from '@worksprig/core/sites';
import {
  BlockEditor,
  CONTENT_BLOCK_DEFINITIONS,
  TextInserterContext,
} from '../../blocks';
import { SITE_BLOCK_DEFINITIONS } from '../../blocks/siteBlockDefinitions';
import { DaysOffField } from '../../booking/DaysOffField';
import {
  MailingListField,
  QuestionsField,
} from '../../booking/GuestFormFields';
import { WeeklyWindowsField } from '../../booking/WeeklyWindowsField';
import { AudienceField } from '../../campaigns/editor/AudienceField';
import { MERGE_TAG_INSERTER } from '../../campaigns/editor/CampaignFormFields';
import {
  buildOptions,
  NumberField,
  SelectField,
  SwitchField,
  TagsField,
  TextField,
} from '../../ui';
import { TimeZoneField } from '../../workspaces/TimeZoneField';
import {
  CustomValueFields,
  ImagesField,
  LinksField,
  ObjectListField,
  RulesField,
} from './CollectionFields';
import { AttendeesField, ContactField, MemberField } from './PeopleFields';
import { SelectionField } from './SelectionField';
import { DateOrInstantField, SendTimeField } from './TimeFields';

interface StepProps {
  step: AgentStep;
  stepForm: AgentStepForm;
}

function ArgumentInput({
  field,
  name,
  ...stepProps
}: StepProps & { field: ArgumentField; name: string }) {
  const { step, stepForm } = stepProps;
  const props = { name, label: field.label };
  switch (field.kind) {
    case 'text':
    case 'email':
    case 'phone':
      return <TextField {...props} kind={field.kind} />;
    case 'longText':
      return <TextField {...props} multiline />;
    case 'number':
      return <NumberField {...props} />;
    case 'minutes':
      return <NumberField name={name} label={`${field.label} in minutes`} />;
    case 'boolean':
      return <SwitchField {...props} />;
    case 'choice':
      return <SelectField {...props} options={buildOptions(field.labels)} />;
    case 'date':
    case 'instant':
      return <DateOrInstantField {...props} />;
    case 'sendTime':
      return <SendTimeField {...props} />;
    case 'dates':
      return <DaysOffField />;
    case 'timeZone':
      return <TimeZoneField {...props} />;
    case 'tags':
      return <TagsField {...props} />;
    case 'customFields':
      return <CustomValueFields name={name} />;
    case 'rules':
      return <RulesField />;
    case 'selection':
      return (
        <SelectionField
          {...props}
          stepId={step.id}
          frozenIds={stepForm.contactIds}
        />
      );
    case 'member':
      return <MemberField {...props} />;
    case 'contact':
      return <ContactField {...props} />;
    case 'attendees':
      return <AttendeesField references={step.targets?.references ?? []} />;
    case 'audience':
      return <AudienceField />;
    case 'mailingList':
      return <MailingListField />;
    case 'windows':
      return <WeeklyWindowsField />;
    case 'questions':
      return <QuestionsField />;
    case 'blocks':
      return (
        <TextInserterContext value={MERGE_TAG_INSERTER}>
          <BlockEditor<ContentBlock>
            {...props}
            definitions={CONTENT_BLOCK_DEFINITIONS}
            maxBlockCount={MAX_CAMPAIGN_BLOCK_COUNT}
          />
        </TextInserterContext>
      );
    case 'siteBlocks':
      return (
        <BlockEditor<SiteBlock>
          {...props}
          definitions={SITE_BLOCK_DEFINITIONS}
          maxBlockCount={MAX_PAGE_BLOCK_COUNT}
        />
      );
    case 'pages':
      // Only the card of a publish has them. No tool takes them as an argument.
      return null;
    case 'images':
      return <ImagesField {...props} />;
    case 'links':
      return <LinksField {...props} />;
    case 'list':
      return (
        <ObjectListField
          {...props}
          itemLabel={field.itemLabel}
          renderItem={(item, path) => (
            <ArgumentFields
              {...stepProps}
              values={item}
              pathPrefix={`${path}.`}
            />
          )}
        />
      );
  }
}

/** Whether the control of another field in `values` also edits the field `name`. */
function isEditedElsewhere(name: string, values: ToolArguments): boolean {
  return (
    (name === 'sendsToEveryone' && 'segmentId' in values) ||
    (name === 'contactId' && 'attendeeIds' in values)
  );
}

/** A control for each argument in `values`. */
export function ArgumentFields({
  values,
  pathPrefix = '',
  ...stepProps
}: StepProps & { values: ToolArguments; pathPrefix?: string }) {
  return listArgumentFields(values)
    .filter(({ name }) => !isEditedElsewhere(name, values))
    .map(field => (
      <ArgumentInput
        {...stepProps}
        key={field.name}
        field={field}
        name={pathPrefix + field.name}
      />
    ));
}
