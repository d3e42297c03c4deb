import {
  bookingPageFieldsSchema,
  createBookingPage,
  updateBookingPage,
  type BookingPage,
  type BookingPageFields,
} from '@worksprig/core/booking';
import { suggestSlug } from '@worksprig/core/common';
import { useState } from 'react';
import { showToast } from '../../components/ui';
import { useUser, useWorkspace } from '../accounts/useSession';
import { useApiCall } from '../useApiCall';
import { pickChangedFields, useForm } from '../useForm';

export const DEFAULT_HOURS = { from: '09:00', to: '17:00' };

const NEW_PAGE: Omit<BookingPageFields, 'hostId' | 'timeZone'> = {
  title: '',
  slug: '',
  description: '',
  place: '',
  durationMin: 30,
  bufferMin: 0,
  windows: [1, 2, 3, 4, 5].map(weekday => ({ weekday, ...DEFAULT_HOURS })),
  questions: [],
  minNoticeMin: 120,
  horizonDays: 60,
  daysOff: [],
  capacity: 1,
  mailingListId: null,
  active: true,
};

export interface BookingPageFormOptions {
  page?: BookingPage;
  onSaved(page: BookingPage): void;
}

export function useBookingPageForm({ page, onSaved }: BookingPageFormOptions) {
  const call = useApiCall();
  const { id: hostId } = useUser();
  const { timeZone } = useWorkspace();
  const [initialValues] = useState<BookingPageFields>(
    page ?? { ...NEW_PAGE, hostId, timeZone },
  );
  const form = useForm({
    schema: bookingPageFieldsSchema,
    initialValues,
    async onSubmit(fields) {
      const savedPage = await (page
        ? call(updateBookingPage, {
            id: page.id,
            ...pickChangedFields(fields, initialValues),
          })
        : call(createBookingPage, fields));
      showToast('Booking page saved');
      onSaved(savedPage);
    },
  });

  /** A new page's slug follows its title until the user edits the slug. */
  function setTitle(title: string) {
    const { values } = form;
    const isSlugSuggested = !page && values.slug === suggestSlug(values.title);
    form.setValues({
      ...values,
      title,
      slug: isSlugSuggested ? suggestSlug(title) : values.slug,
    });
  }

  return { form, setTitle };
}
