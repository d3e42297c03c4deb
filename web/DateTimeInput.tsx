import dayjs from 'dayjs';
import { useState } from 'react';
import type { DateTimeInputProps } from '../src/services/components';
import { CONTROL_CLASS_NAME } from './controlClassName';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps) {
  // While a year is being typed, the input passes through values such as 0002.
  const [partialText, setPartialText] = useState<string>();
  const parts = {
    date: dayjs(value).format(FORMATS.date),
    time: dayjs(value).format(FORMATS.time),
  };

  function handleChange(input: HTMLInputElement) {
    setPartialText(input.validity.valid ? undefined : input.value);
    if (input.validity.valid) {
      const { date, time }: typeof parts = { ...parts, [mode]: input.value };
      onChange(new Date(`${date}T${time}`));
    }
  }

  return (
    <input
      required
      type={mode}
      {...(mode === 'date' && { min: '1900-01-01', max: '2199-12-31' })}
      aria-label={label}
      className={CONTROL_CLASS_NAME}
      value={partialText ?? parts[mode]}
      onChange={event => handleChange(event.target)}
      onBlur={() => setPartialText(undefined)}
    />
  );
}
