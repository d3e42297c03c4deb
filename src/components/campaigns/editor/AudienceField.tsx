import {
  EVERYONE_AUDIENCE_NAME,
  type CampaignFields,
} from '@worksprig/core/campaigns';
import { useFormikContext } from 'formik';
import { useServices } from '../../../context/ServicesContext';
import { useSegmentOptions } from '../../../hooks/contacts/useContacts';
import { useFormField } from '../../../hooks/useFormField';
import { FieldFrame } from '../../ui';

const LABEL = 'Send to';
const PLACEHOLDER_OPTION = { value: '', label: 'Choose a segment' };
const EVERYONE_OPTION = { value: 'everyone', label: EVERYONE_AUDIENCE_NAME };

export function AudienceField() {
  const { OptionPicker } = useServices();
  const { values, setValues } = useFormikContext<CampaignFields>();
  const { error } = useFormField('segmentId');
  const options = [PLACEHOLDER_OPTION, EVERYONE_OPTION, ...useSegmentOptions()];
  const storedValue =
    values.segmentId ?? (values.sendsToEveryone && EVERYONE_OPTION.value);
  const selectedOption =
    options.find(({ value }) => value === storedValue) ?? PLACEHOLDER_OPTION;

  function selectAudience(value: string) {
    const sendsToEveryone = value === EVERYONE_OPTION.value;
    const segmentId = sendsToEveryone ? null : value || null;
    setValues({ ...values, segmentId, sendsToEveryone });
  }

  return (
    <FieldFrame label={LABEL} error={error}>
      <OptionPicker
        label={LABEL}
        options={options}
        value={selectedOption.value}
        onChange={selectAudience}
      />
    </FieldFrame>
  );
}
