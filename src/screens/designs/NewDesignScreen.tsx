import {
  buildTemplateSample,
  createBlankSlide,
  TEMPLATE_NAMES,
  type DesignFields,
  type DesignFormat,
} from '@worksprig/core/designs';
import { useMemo } from 'react';
import { BlankFormatPicker } from '../../components/designs/BlankFormatPicker';
import { DesignCard } from '../../components/designs/DesignCard';
import { describeFormat } from '../../components/designs/formatLabels';
import { Grid, Page, Text } from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useCardColumnCount } from '../../hooks/designs/useCardColumnCount';
import { useDesignEdits } from '../../hooks/designs/useDesignEdits';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routeParams';

export function NewDesignScreen({ navigation }: ScreenProps<'NewDesign'>) {
  const workspaceName = useWorkspace().name;
  const columnCount = useCardColumnCount();
  const { addDesign } = useDesignEdits();
  const templates = useMemo(
    () => TEMPLATE_NAMES.map(name => buildTemplateSample(name, workspaceName)),
    [workspaceName],
  );

  const startDesign = useAction(async (fields: DesignFields) =>
    navigation.replace('DesignEditor', { id: await addDesign(fields) }),
  );
  const startBlankDesign = (format: DesignFormat) =>
    startDesign.run({
      title: `Untitled ${format.kind}`,
      ...format,
      slides: [createBlankSlide()],
    });

  return (
    <Page title="New design">
      <Text role="heading" aria-level={2} variant="heading">
        Start blank
      </Text>
      <BlankFormatPicker onPick={startBlankDesign} />
      <Text role="heading" aria-level={2} variant="heading" className="mt-2">
        Templates
      </Text>
      <Grid columnCount={columnCount}>
        {templates.map(template => (
          <DesignCard
            key={template.title}
            title={template.title}
            subtitle={describeFormat(template, template.slides.length)}
            slide={template.slides[0]!}
            slideSize={template}
            onPress={() => startDesign.run(template)}
          />
        ))}
      </Grid>
    </Page>
  );
}
