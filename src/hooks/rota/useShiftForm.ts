import type { TimeRange } from '@worksprig/core/calendar';
import { dateSchema, formatCount } from '@worksprig/core/common';
import {
  createShifts,
  findClashes,
  shiftFieldsSchema,
  updateShift,
  type Shift,
} from '@worksprig/core/rota';
import dayjs from 'dayjs';
import * as z from 'zod';
import { showToast } from '../../components/ui';
import {
  addDays,
  getLocalInstant,
  getRangeFilter,
  getWeekStart,
  listWeekDates,
} from '../../utils/calendarDates';
import { useNotificationPermissionPrompt } from '../notifications/useNotificationPermissionPrompt';
import { useApiCall } from '../useApiCall';
import { pickChangedFields, useForm } from '../useForm';
import { useShifts } from './useShifts';

const shiftFormSchema = shiftFieldsSchema
  .pick({ rotaName: true, memberId: true })
  .extend({
    date: dateSchema,
    startTime: z.string(),
    endTime: z.string(),
    /** Other days of the same week that get the same shift. 0 is Sunday. */
    extraWeekdays: z.array(z.number()),
  });

type ShiftFormValues = z.infer<typeof shiftFormSchema>;

export interface ShiftFormOptions {
  shift?: Shift;
  initialValues: ShiftFormValues;
  onSaved(): void;
}

export function isOvernight({ startTime, endTime }: ShiftFormValues): boolean {
  return endTime <= startTime;
}

export function getShiftRange(
  values: ShiftFormValues,
  date = values.date,
): TimeRange {
  return {
    start: getLocalInstant(date, values.startTime),
    end: getLocalInstant(
      isOvernight(values) ? addDays(date, 1) : date,
      values.endTime,
    ),
  };
}

function listShiftRanges(values: ShiftFormValues): TimeRange[] {
  return listWeekDates(values.date)
    .filter(
      date =>
        date === values.date ||
        values.extraWeekdays.includes(dayjs(date).day()),
    )
    .map(date => getShiftRange(values, date));
}

function buildChanges(values: ShiftFormValues, initialValues: ShiftFormValues) {
  const { rotaName, memberId, date, startTime, endTime } = pickChangedFields(
    values,
    initialValues,
  );
  const hasNewTime = Boolean(date ?? startTime ?? endTime);
  return { rotaName, memberId, ...(hasNewTime && getShiftRange(values)) };
}

export function useShiftForm({
  shift,
  initialValues,
  onSaved,
}: ShiftFormOptions) {
  const call = useApiCall();
  const promptForNotifications = useNotificationPermissionPrompt();
  const form = useForm({
    schema: shiftFormSchema,
    initialValues,
    async onSubmit(values) {
      const { rotaName, memberId } = values;
      if (shift) {
        await call(updateShift, {
          id: shift.id,
          ...buildChanges(values, form.initialValues),
        });
        showToast('Shift saved');
      } else {
        const shifts = listShiftRanges(values).map(range => ({
          rotaName,
          memberId,
          ...range,
        }));
        await call(createShifts, { shifts });
        showToast(`${formatCount(shifts.length, 'shift')} assigned`);
      }
      onSaved();
      promptForNotifications();
    },
  });

  // An eighth day covers a Sunday night.
  const weekShifts =
    useShifts(getRangeFilter(getWeekStart(form.values.date), 8)).data ?? [];
  const memberShifts = weekShifts.filter(
    ({ id, memberId }) => memberId === form.values.memberId && id !== shift?.id,
  );
  return {
    form,
    clashes: findClashes(memberShifts, listShiftRanges(form.values)),
  };
}
