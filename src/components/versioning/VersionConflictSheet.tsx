import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { Button, Sheet, Text } from '../ui';

export interface VersionPreview {
  /** A picture or summary of the version. It gets half the sheet's width. */
  preview: ReactNode;
  /** Such as when the version was saved. */
  caption: string;
}

interface VersionConflictSheetProps {
  /** What conflicts, such as "design". */
  recordName: string;
  mine: VersionPreview;
  theirs: VersionPreview;
  /** Tells the user where the version that they do not choose can be found. */
  recoveryHint: string;
  onKeepMine(): Promise<unknown>;
  onTakeTheirs(): Promise<unknown>;
  onClose(): void;
}

function VersionColumn({
  title,
  preview,
  caption,
}: VersionPreview & { title: string }) {
  return (
    <View
      role="group"
      aria-label={title}
      className="flex-1 overflow-hidden rounded-xl border border-line bg-surface"
    >
      {preview}
      <View className="p-3">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}

/** Shows both sides of a `version_conflict`, and asks which one to continue with. */
export function VersionConflictSheet({
  recordName,
  mine,
  theirs,
  recoveryHint,
  onKeepMine,
  onTakeTheirs,
  onClose,
}: VersionConflictSheetProps) {
  const keepMine = useAction(onKeepMine);
  const takeTheirs = useAction(onTakeTheirs);
  return (
    <Sheet
      title="Which version do you want?"
      onClose={onClose}
      footer={
        <View className="flex-row gap-3">
          <Button
            label="Keep mine"
            className="flex-1"
            isLoading={keepMine.isPending}
            isDisabled={takeTheirs.isPending}
            onPress={keepMine.run}
          />
          <Button
            label="Take theirs"
            variant="secondary"
            className="flex-1"
            isLoading={takeTheirs.isPending}
            isDisabled={keepMine.isPending}
            onPress={takeTheirs.run}
          />
        </View>
      }
    >
      <Text tone="secondary">
        This {recordName} was changed somewhere else while you were editing it.
      </Text>
      <View className="flex-row gap-3">
        <VersionColumn title="Mine" {...mine} />
        <VersionColumn title="Theirs" {...theirs} />
      </View>
      <Text variant="small" tone="muted">
        {recoveryHint}
      </Text>
    </Sheet>
  );
}
