import { joinDetails } from '@worksprig/core/common';
import type { DesignSummary } from '@worksprig/core/designs';
import { useEditQueueState } from '../../hooks/useEditQueue';
import type { QueuedEdit } from '../../repositories/editRepository';
import { formatDay } from '../../utils/dates';
import { IconButton, type BadgeProps } from '../ui';
import { DesignCard } from './DesignCard';
import { describeFormat } from './formatLabels';

interface DesignListItemProps {
  design: DesignSummary;
  onOpen(): void;
  onOpenMenu(): void;
}

function getSyncBadge(edits: QueuedEdit[]): BadgeProps | undefined {
  if (edits.some(edit => edit.problem)) {
    return { label: 'Not saved', status: 'danger' };
  }
  return edits.length > 0
    ? { label: 'Waiting to sync', status: 'warning' }
    : undefined;
}

export function DesignListItem({
  design,
  onOpen,
  onOpenMenu,
}: DesignListItemProps) {
  const edits = useEditQueueState().pendingEdits.filter(
    edit => edit.recordId === design.id,
  );
  return (
    <DesignCard
      title={design.title}
      subtitle={joinDetails(
        describeFormat(design, design.slideCount),
        formatDay(design.updatedAt),
      )}
      slide={design.firstSlide}
      slideSize={design}
      badge={getSyncBadge(edits)}
      action={
        <IconButton
          icon="dots-horizontal"
          label={`Actions for ${design.title}`}
          variant="plain"
          onPress={onOpenMenu}
        />
      }
      onPress={onOpen}
    />
  );
}
