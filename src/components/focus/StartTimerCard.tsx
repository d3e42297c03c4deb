import {
  getPlannedMs,
  plannedMinutesSchema,
  startFocusSession,
} from '@worksprig/core/focus';
import { FormikProvider } from 'formik';
import { View } from 'react-native';
import { useTimerActions } from '../../hooks/focus/useTimerActions';
import { useForm } from '../../hooks/useForm';
import { useIsWide } from '../../hooks/useIsWide';
import {
  Card,
  NumberField,
  SegmentedControl,
  SubmitButton,
  TextField,
} from '../ui';
import { TimerRing } from './TimerRing';

const PRESET_OPTIONS = ['15', '25', '45', '60'].map(value => ({
  value,
  label: `${value} min`,
}));

export function StartTimerCard() {
  const isWide = useIsWide();
  const form = useForm({
    schema: startFocusSession.input,
    initialValues: { plannedMin: 25, label: '' },
    onSubmit: useTimerActions().startSession,
  });
  const plannedMin =
    plannedMinutesSchema.safeParse(form.values.plannedMin).data ?? 0;

  return (
    <FormikProvider value={form}>
      <Card>
        <View className="gap-4">
          <TimerRing
            size={isWide ? 240 : 184}
            remainingMs={getPlannedMs({ plannedMin })}
            fraction={plannedMin > 0 ? 1 : 0}
            caption={plannedMin > 0 ? 'Ready' : 'Choose a length'}
          />
          <SegmentedControl
            label="Length"
            options={PRESET_OPTIONS}
            value={String(plannedMin)}
            onChange={minutes =>
              form.setFieldValue('plannedMin', Number(minutes))
            }
          />
          <NumberField
            name="plannedMin"
            label="Minutes"
            selectTextOnFocus
            onSubmitEditing={form.submitForm}
          />
          <TextField
            name="label"
            label="What are you working on?"
            placeholder="Optional"
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton submitLabel="Start" operation={startFocusSession} />
        </View>
      </Card>
    </FormikProvider>
  );
}
