import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type * as z from 'zod';
import { useConfirm } from '../components/ui/ConfirmProvider';
import { useServices } from '../context/ServicesContext';
import { DISCARD_CONFIRMATION } from './useDiscardGuard';
import { pickChangedFields } from './useForm';
import { useIsOnline } from './useIsOnline';

const AUTOSAVE_DELAY_MS = 700;

interface AutosaveOptions<Stored, Fields> {
  /** The server's latest copy. It replaces `values` only while none of them is unsaved. */
  record: Stored;
  getVersion(record: Stored): number;
  schema: z.ZodType<Fields>;
  values: Fields;
  showRecord(record: Stored): void;
  saveFields(fields: Fields, base: Stored): Promise<Stored>;
}

function hasChanges(fields: object, record: object): boolean {
  return Object.keys(pickChangedFields(fields, record)).length > 0;
}

/** Saves valid `values` shortly after each change, and before the screen closes. */
export function useAutosave<
  Stored extends { id: string },
  Fields extends object,
>({
  record,
  getVersion,
  schema,
  values,
  showRecord,
  saveFields,
}: AutosaveOptions<Stored, Fields>) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { desktop, runExclusive } = useServices();
  const [saved, setSaved] = useState(record);
  const [error, setError] = useState<unknown>();
  // A save that waited for another must start from that one's version.
  const savedRef = useRef(saved);
  const fields = schema.safeParse(values).data;
  const isSaved = fields !== undefined && !hasChanges(fields, saved);

  function markSaved(latest: Stored): void {
    savedRef.current = latest;
    setSaved(latest);
    setError(undefined);
  }

  function takeServerVersion(latest: Stored): void {
    markSaved(latest);
    showRecord(latest);
  }

  /** Resolves to the saved record, or to undefined if anything is left unsaved. */
  function saveChanges(): Promise<Stored | undefined> {
    return runExclusive(`autosave:${record.id}`, async () => {
      try {
        if (fields && hasChanges(fields, savedRef.current)) {
          markSaved(await saveFields(fields, savedRef.current));
        }
        return fields && savedRef.current;
      } catch (saveError) {
        setError(saveError);
        return undefined;
      }
    });
  }

  const handleTypingPause = useEffectEvent(saveChanges);
  useEffect(() => {
    const timer = setTimeout(() => handleTypingPause(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [values, saved, isOnline]);

  const handleServerChange = useEffectEvent((latest: Stored) => {
    if (isSaved && getVersion(latest) > getVersion(saved)) {
      takeServerVersion(latest);
    }
  });
  useEffect(() => handleServerChange(record), [record]);

  usePreventRemove(!isSaved, async ({ data }) => {
    // A first failure is shown on the screen. Leaving again then asks to discard.
    const canLeave =
      error || !fields || !isOnline
        ? await confirm(DISCARD_CONFIRMATION)
        : await saveChanges();
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(
    () => (isSaved ? undefined : desktop?.confirmBeforeClose()),
    [isSaved, desktop],
  );

  return {
    saved,
    isSaved,
    isValid: fields !== undefined,
    error: isSaved ? undefined : error,
    saveChanges,
    markSaved,
    takeServerVersion,
  };
}
