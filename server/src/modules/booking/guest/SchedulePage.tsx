import { formatDuration } from '@worksprig/core/booking';
import { joinDetails } from '@worksprig/core/common';
import type { ReactNode } from 'react';
import { FormField } from '../../../platform/pages/FormField';
import { PageShell } from '../../../platform/pages/PageShell';
import type { BookingPageRow } from '../tables';
import type { FormState } from './formState';
import { FactList } from './PageIcon';
import type { SlotMonth } from './slotMonth';
import { SlotPicker } from './SlotPicker';

interface GuestFieldsProps {
  form: FormState;
  questions: string[];
  consentWording: string | undefined;
}

export function GuestFields({
  form: { values, errors },
  questions,
  consentWording,
}: GuestFieldsProps) {
  const getFieldProps = (name: string) => ({
    name,
    defaultValue: values[name],
    error: errors[name],
  });
  return (
    <>
      <div className="field-pair">
        <FormField
          {...getFieldProps('name')}
          label="Name"
          autoComplete="name"
          maxLength={100}
          required
        />
        <FormField
          {...getFieldProps('email')}
          label="Email"
          type="email"
          autoComplete="email"
          required
        />
      </div>
      {questions.map((question, index) => (
        <FormField
          key={index}
          {...getFieldProps(`answers.${index}`)}
          label={question}
          placeholder="Optional"
          isMultiline
        />
      ))}
      {consentWording && (
        <label className="checkbox">
          <input
            type="checkbox"
            name="joinMailingList"
            defaultChecked={values.joinMailingList !== undefined}
          />
          {consentWording}
        </label>
      )}
    </>
  );
}

interface SchedulePageProps {
  businessName: string;
  page: BookingPageRow;
  hostName: string;
  month: SlotMonth;
  form: FormState;
  /** When rescheduling, the time that is booked now. */
  currentTime?: string;
  children?: ReactNode;
}

export function SchedulePage({
  businessName,
  page,
  hostName,
  month,
  form,
  currentTime,
  children,
}: SchedulePageProps) {
  const title = currentTime ? `Reschedule ${page.title}` : page.title;
  return (
    <PageShell
      isWide
      title={title}
      businessName={businessName}
      description={page.description}
      stylesheets={['booking.css']}
      script="booking"
    >
      <form method="post" className="card schedule">
        <section className="summary">
          <h1>{title}</h1>
          <FactList
            facts={[
              { icon: 'calendar', text: currentTime && `Now ${currentTime}` },
              {
                icon: 'clock',
                text: joinDetails(
                  formatDuration(page.durationMin),
                  page.capacity > 1 && `Up to ${page.capacity} people`,
                ),
              },
              { icon: 'person', text: hostName },
              { icon: 'place', text: page.place },
            ]}
          />
          {page.description && (
            <p className="description">{page.description}</p>
          )}
        </section>
        <div>
          <p id="load-error" className="alert" role="alert" hidden>
            The times didn’t load. Check your connection and try again.
          </p>
          <SlotPicker
            month={month}
            selectedStart={form.values.start}
            error={form.errors.start ?? form.errors.timeZone}
          />
          <section id="details" className="details">
            <p id="chosen-time" className="chosen-time" role="status" />
            {children}
            <button className="button full-width">
              {currentTime ? 'Confirm new time' : 'Confirm booking'}
            </button>
          </section>
        </div>
      </form>
    </PageShell>
  );
}
