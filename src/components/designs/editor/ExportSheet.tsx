import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@worksprig/core/common';
import { getMaxExportScale, type Design } from '@worksprig/core/designs';
import { downloadFile } from '@worksprig/core/files';
import { useState } from 'react';
import type { Autosave } from '../../../hooks/designs/useAutosave';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';
import {
  useDesignExport,
  type ExportOptions,
} from '../../../hooks/designs/useDesignExport';
import { useShareDownload } from '../../../hooks/files/useFileTransfer';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { IconName } from '../../../theme/iconNames';
import { Notice, Row, RowGroup, Sheet, Spinner } from '../../ui';

interface ExportChoice {
  title: string;
  subtitle: string;
  icon: IconName;
  options: ExportOptions;
  onExported(fileId: string): unknown;
}

interface ExportSheetProps {
  design: Design;
  editor: DesignEditor;
  autosave: Autosave;
  onClose(): void;
}

function useExportChoices(
  design: Design,
  { slides, slideIndex }: DesignEditor,
): ExportChoice[] {
  const navigation = useNavigation();
  const shareDownload = useShareDownload();
  const hasManySlides = slides.length > 1;
  const maxScale = getMaxExportScale(design);

  const buildPngChoice = (title: string, scale: number): ExportChoice => ({
    title,
    subtitle: joinDetails(
      hasManySlides && `Slide ${slideIndex + 1}`,
      `${design.width * scale} × ${design.height * scale} pixels`,
    ),
    icon: 'image-outline',
    options: { format: 'png', slideIndex, scale },
    onExported: id =>
      shareDownload(
        downloadFile,
        { id },
        `${design.title}${hasManySlides ? ` ${slideIndex + 1}` : ''}.png`,
      ),
  });

  return [
    buildPngChoice('PNG image', 1),
    ...(maxScale > 1 ? [buildPngChoice('Large PNG image', maxScale)] : []),
    {
      title: 'PDF document',
      subtitle: joinDetails(
        hasManySlides && `All ${slides.length} slides`,
        'Best for printing',
      ),
      icon: 'file-pdf-box',
      options: { format: 'pdf' },
      onExported: id =>
        shareDownload(downloadFile, { id }, `${design.title}.pdf`),
    },
    {
      title: 'Use in a campaign',
      subtitle: 'Start an email with this picture',
      icon: 'email-outline',
      options: { format: 'png', slideIndex },
      onExported: imageFileId =>
        navigation.navigate('NewCampaign', { imageFileId }),
    },
    {
      title: 'Send for signature',
      subtitle: 'Start an agreement from the PDF',
      icon: 'draw-pen',
      options: { format: 'pdf' },
      onExported: fileId => navigation.navigate('NewAgreement', { fileId }),
    },
  ];
}

export function ExportSheet({
  design,
  editor,
  autosave,
  onClose,
}: ExportSheetProps) {
  const isOnline = useIsOnline();
  const choices = useExportChoices(design, editor);
  const designExport = useDesignExport(design.id, autosave);
  const [pendingTitle, setPendingTitle] = useState<string>();

  function startExport({ title, options, onExported }: ExportChoice) {
    if (!designExport.isPending) {
      setPendingTitle(title);
      designExport.run(options, async fileId => {
        await onExported(fileId);
        onClose();
      });
    }
  }

  return (
    <Sheet title="Export" onClose={onClose}>
      {isOnline ? (
        <RowGroup>
          {choices.map(choice => (
            <Row
              key={choice.title}
              title={choice.title}
              subtitle={choice.subtitle}
              icon={choice.icon}
              trailing={
                designExport.isPending &&
                choice.title === pendingTitle && <Spinner />
              }
              onPress={() => startExport(choice)}
            />
          ))}
        </RowGroup>
      ) : (
        <Notice
          status="warning"
          message="Exporting needs a connection. You can keep editing, and export when you’re back online."
        />
      )}
    </Sheet>
  );
}
