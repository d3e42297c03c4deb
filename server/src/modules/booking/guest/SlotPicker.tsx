import {
  addDays,
  countDaysBetween,
  formatInZone,
} from '../../../platform/time/zones';
import { formatZoneName } from '../zoneLabels';
import { PageIcon } from './PageIcon';
import { getNextMonthStart, type SlotMonth } from './slotMonth';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function formatDay(date: string): string {
  return formatInZone(Date.parse(date), 'UTC', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
}

function buildViewHref({ timeZone }: SlotMonth, date: string): string {
  return `?${new URLSearchParams({ date, timeZone })}`;
}

function MonthLink({
  month,
  direction,
}: {
  month: SlotMonth;
  direction: 'previous' | 'next';
}) {
  const [label, date] =
    direction === 'next'
      ? ['Next month', month.nextMonthStart]
      : ['Previous month', month.previousMonthStart];
  return date ? (
    <a
      id={`${direction}-month`}
      className="month-link"
      href={buildViewHref(month, date)}
      aria-label={label}
    >
      <PageIcon name={direction} />
    </a>
  ) : (
    <span className="month-link">
      <PageIcon name={direction} />
    </span>
  );
}

function MonthGrid({ month }: { month: SlotMonth }) {
  const { monthStart, availableDates, selectedDate } = month;
  const dayCount = countDaysBetween(monthStart, getNextMonthStart(monthStart));
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addDays(monthStart, index),
  );
  const firstDayStyle = {
    gridColumnStart: new Date(monthStart).getUTCDay() || 7,
  };
  return (
    <div className="days">
      {WEEKDAY_LABELS.map(label => (
        <span key={label} className="weekday" aria-hidden="true">
          {label}
        </span>
      ))}
      {dates.map((date, index) => {
        const cellProps = {
          className: 'day',
          style: index === 0 ? firstDayStyle : undefined,
        };
        return availableDates.has(date) ? (
          <a
            key={date}
            {...cellProps}
            id={`day-${date}`}
            href={buildViewHref(month, date)}
            aria-label={formatDay(date)}
            aria-current={date === selectedDate ? 'date' : undefined}
          >
            {index + 1}
          </a>
        ) : (
          <span key={date} {...cellProps} aria-hidden="true">
            {index + 1}
          </span>
        );
      })}
    </div>
  );
}

interface SlotPickerProps {
  month: SlotMonth;
  selectedStart: string | undefined;
  error: string | undefined;
}

/** Days are links, so it works without script. The page's script swaps it in place. */
export function SlotPicker({ month, selectedStart, error }: SlotPickerProps) {
  const { timeZone, monthStart, selectedDate, times } = month;
  const monthName = formatInZone(Date.parse(monthStart), 'UTC', {
    month: 'long',
    year: 'numeric',
  });
  return (
    <div id="picker" className="picker">
      <section>
        <div className="picker-heading">
          <h2>{monthName}</h2>
          <MonthLink month={month} direction="previous" />
          <MonthLink month={month} direction="next" />
        </div>
        <MonthGrid month={month} />
        <label className="zone">
          <PageIcon name="globe" />
          <select
            id="timeZone"
            name="timeZone"
            aria-label="Time zone"
            data-default-zone={month.isDefaultZone || undefined}
          >
            <option value={timeZone}>{formatZoneName(timeZone)}</option>
          </select>
        </label>
        <input type="hidden" name="date" value={selectedDate ?? monthStart} />
      </section>
      <section>
        <div className="picker-heading">
          <h2 id="times-heading">
            {selectedDate ? formatDay(selectedDate) : 'No free times'}
          </h2>
        </div>
        {error && (
          <p className="alert" role="alert">
            {error}
          </p>
        )}
        {times.length === 0 ? (
          <p className="muted">
            Nothing is free in {monthName}.{' '}
            {month.nextMonthStart
              ? 'Try the next month.'
              : 'Please check back later.'}
          </p>
        ) : (
          <div
            className="times"
            role="radiogroup"
            aria-labelledby="times-heading"
          >
            {times.map(({ start, label, summary }) => (
              <label key={start} className="time">
                <input
                  type="radio"
                  name="start"
                  value={start}
                  data-summary={summary}
                  defaultChecked={start === selectedStart}
                  required
                />
                {label}
              </label>
            ))}
          </div>
        )}
      </section>
    </div>
  );
}
