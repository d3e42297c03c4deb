import {
  createBookingPage,
  formatDuration,
  updateBookingPage,
} from '@worksprig/core/booking';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import {
  useBookingPageForm,
  type BookingPageFormOptions,
} from '../../hooks/booking/useBookingPageForm';
import { useMembers } from '../../hooks/workspaces/useMembers';
import { ValueSelectField } from '../calendar/ValueSelectField';
import {
  FormPage,
  Grid,
  NumberField,
  SelectField,
  SwitchField,
  Text,
  TextField,
} from '../ui';
import { TimeZoneField } from '../workspaces/TimeZoneField';
import { DaysOffField } from './DaysOffField';
import { MailingListField, QuestionsField } from './GuestFormFields';
import { WeeklyWindowsField } from './WeeklyWindowsField';

const NOTICE_CHOICES_MIN = [0, 30, 60, 120, 240, 720, 1440, 2880, 10_080];

function SectionHeading({
  title,
  description,
}: {
  title: string;
  description: string;
}) {
  return (
    <View className="mt-2 border-t border-line pt-5">
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      <Text variant="small" tone="muted">
        {description}
      </Text>
    </View>
  );
}

export function BookingPageForm(options: BookingPageFormOptions) {
  const { page } = options;
  const { api } = useServices();
  const { form, setTitle } = useBookingPageForm(options);
  const { slug } = form.values;
  const slugHint =
    page && slug !== page.slug
      ? 'The old link will stop working.'
      : `${api.serverUrl}/book/${slug}`;

  return (
    <FormPage
      form={form}
      title={page ? 'Edit booking page' : 'New booking page'}
      operation={page ? updateBookingPage : createBookingPage}
    >
      <TextField
        name="title"
        label="Title"
        placeholder="Intro call"
        onChangeText={setTitle}
      />
      <TextField name="slug" label="Link name" kind="code" hint={slugHint} />
      <TextField name="description" label="Description" multiline />
      <SelectField
        name="hostId"
        label="Host"
        hint="Times when the host has an event are not offered."
        options={useMembers().options}
      />
      <TextField
        name="place"
        label="Place"
        placeholder="An address, or how you will call"
      />
      <Grid columnCount={2}>
        <NumberField name="durationMin" label="Duration" hint="Minutes" />
        <NumberField
          name="bufferMin"
          label="Buffer"
          hint="Minutes either side"
        />
      </Grid>
      <NumberField
        name="capacity"
        label="Seats"
        hint="How many guests can book the same time, as for a class."
      />
      <SwitchField name="active" label="Taking bookings" />

      <SectionHeading
        title="Availability"
        description="When guests can book."
      />
      <TimeZoneField hint="Guests see times in their own zone." />
      <WeeklyWindowsField />
      <DaysOffField />
      <ValueSelectField
        name="minNoticeMin"
        label="Minimum notice"
        values={NOTICE_CHOICES_MIN}
        formatValue={noticeMin =>
          noticeMin === 0 ? 'None' : formatDuration(noticeMin)
        }
      />
      <NumberField
        name="horizonDays"
        label="Days ahead"
        hint="How far ahead guests can book."
      />

      <SectionHeading
        title="Guest form"
        description="Every guest gives a name and an email address."
      />
      <QuestionsField />
      <MailingListField />
    </FormPage>
  );
}
