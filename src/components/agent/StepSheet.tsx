import {
  getAgentStep,
  type AgentStep,
  type NamedLink,
} from '@worksprig/core/agent';
import type { RecordLink } from '@worksprig/core/common';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { Card, QueryView, Row, RowGroup, Sheet, Text } from '../ui';
import { PreviewFields } from './preview/PreviewFields';
import { TargetContactList } from './preview/TargetContacts';

function LinksCard({
  title,
  links,
  onOpen,
}: {
  title: string;
  links: NamedLink[];
  onOpen(link: RecordLink): void;
}) {
  return links.length > 0 ? (
    <Card overline={title} className="pb-1">
      <RowGroup>
        {links.map((link, index) => (
          <Row
            key={index}
            title={link.name}
            hasChevron
            onPress={() => onOpen(link)}
          />
        ))}
      </RowGroup>
    </Card>
  ) : null;
}

/** A finished step, with what its card showed and links to its records. */
export function StepSheet({
  step,
  onClose,
}: {
  step: AgentStep;
  onClose(): void;
}) {
  const openLink = useOpenLink();
  const details = useOperationQuery(
    getAgentStep,
    step.preview ? { id: step.id } : undefined,
  );

  function openRecord(link: RecordLink) {
    onClose();
    openLink(link);
  }

  return (
    <Sheet title={step.title} onClose={onClose}>
      <Text variant="heading">{step.summary}</Text>
      {step.preview && (
        <QueryView query={details}>
          {stepWithTargets => <PreviewFields step={stepWithTargets} />}
        </QueryView>
      )}
      {step.undoReport ? (
        <LinksCard
          title="Changed since, and kept"
          links={step.undoReport.skipped}
          onOpen={openRecord}
        />
      ) : (
        <LinksCard title="Records" links={step.links} onOpen={openRecord} />
      )}
      {step.preview?.contactCount ? (
        <TargetContactList step={step} onOpen={openRecord} />
      ) : null}
    </Sheet>
  );
}
