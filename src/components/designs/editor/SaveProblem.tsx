import {
  designSchema,
  findDifferingSlideIndex,
  type Design,
} from '@worksprig/core/designs';
import { useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import { IsScreenFocusedContext } from '../../../context/IsScreenFocusedContext';
import {
  useSaveRecovery,
  type SaveRecoveryOptions,
} from '../../../hooks/designs/useSaveRecovery';
import { useAction } from '../../../hooks/useAction';
import { formatDateTime } from '../../../utils/dates';
import { Button, Notice } from '../../ui';
import {
  VersionConflictSheet,
  type VersionPreview,
} from '../../versioning/VersionConflictSheet';
import { FittedSlidePicture } from '../scene/SlidePicture';

interface RecoveryNoticeProps {
  message: string;
  actionLabel: string;
  onRecover(): Promise<unknown>;
}

function RecoveryNotice({
  message,
  actionLabel,
  onRecover,
}: RecoveryNoticeProps) {
  const recovery = useAction(onRecover);
  return (
    <View className="p-2">
      <Notice
        status="danger"
        message={message}
        action={
          <Button
            label={actionLabel}
            variant="link"
            isLoading={recovery.isPending}
            onPress={recovery.run}
          />
        }
      />
    </View>
  );
}

function buildPreview(
  design: Design,
  slideIndex: number,
  caption: string,
): VersionPreview {
  const slideCount = design.slides.length;
  const index = Math.min(slideIndex, slideCount - 1);
  return {
    caption:
      slideCount > 1
        ? `${caption}\nSlide ${index + 1} of ${slideCount}`
        : caption,
    preview: (
      <View className="h-44 bg-raised p-2">
        <FittedSlidePicture slide={design.slides[index]!} slideSize={design} />
      </View>
    ),
  };
}

function DesignConflict(options: SaveRecoveryOptions) {
  const { design, editor, parkedEdit } = options;
  const { keepMine, takeTheirs } = useSaveRecovery(options);
  const isScreenFocused = useContext(IsScreenFocusedContext);
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const theirs = useMemo(
    () => designSchema.parse(parkedEdit.problem?.current),
    [parkedEdit.problem],
  );
  const slideIndex = findDifferingSlideIndex(editor.slides, theirs.slides);

  return (
    <>
      <RecoveryNotice
        message="This design was also changed somewhere else."
        actionLabel="Choose a version"
        onRecover={async () => setIsSheetOpen(true)}
      />
      {isSheetOpen && isScreenFocused && (
        <VersionConflictSheet
          recordName="design"
          mine={buildPreview(
            { ...design, slides: editor.slides },
            slideIndex,
            'On this device',
          )}
          theirs={buildPreview(
            theirs,
            slideIndex,
            formatDateTime(theirs.updatedAt),
          )}
          recoveryHint="Nothing is lost: the other version is added to your designs as a copy."
          onKeepMine={() => keepMine(theirs)}
          onTakeTheirs={() => takeTheirs(theirs)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Explains why the server rejected a save, and offers the way out. */
export function SaveProblem(options: SaveRecoveryOptions) {
  const { saveAsNewDesign, removeRejectedImage, retrySave } =
    useSaveRecovery(options);
  const { problem, uploads } = options.parkedEdit;
  const { code, status, detail } = problem!;

  if (code === 'version_conflict') {
    return <DesignConflict {...options} />;
  }
  if (status === 404) {
    return (
      <RecoveryNotice
        message={detail}
        actionLabel="Save as a new design"
        onRecover={saveAsNewDesign}
      />
    );
  }
  if ((status === 413 || status === 422) && Object.keys(uploads).length > 0) {
    return (
      <RecoveryNotice
        message={detail}
        actionLabel="Remove the image"
        onRecover={removeRejectedImage}
      />
    );
  }
  return (
    <RecoveryNotice
      message={detail}
      actionLabel="Try again"
      onRecover={retrySave}
    />
  );
}
