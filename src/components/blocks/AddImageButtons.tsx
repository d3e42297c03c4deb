import { uploadFile } from '@worksprig/core/files';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useUpload } from '../../hooks/files/useFileTransfer';
import { usePickImage } from '../../hooks/files/usePickImage';
import { useAction } from '../../hooks/useAction';
import { OnlineButton, ProgressBar } from '../ui';
import { DesignButton } from './DesignButton';

interface AddImageButtonsProps {
  label: string;
  onAdd(fileId: string): void;
}

export function AddImageButtons({ label, onAdd }: AddImageButtonsProps) {
  const pickImage = usePickImage();
  const { upload, progress } = useUpload();
  // The list can be edited or removed while an image uploads.
  const currentOnAdd = useRef<typeof onAdd>(undefined);
  useEffect(() => {
    currentOnAdd.current = onAdd;
    return () => {
      currentOnAdd.current = undefined;
    };
  });
  const addImage = useAction(async () => {
    const image = await pickImage();
    if (image) {
      const { id } = await upload(image);
      currentOnAdd.current?.(id);
    }
  });

  return (
    <>
      {progress !== undefined && (
        <ProgressBar label="Uploading" fraction={progress} />
      )}
      <View className="flex-row flex-wrap items-start gap-2">
        <OnlineButton
          operation={uploadFile}
          label={label}
          icon="plus"
          variant="secondary"
          className="grow"
          isLoading={progress !== undefined}
          onPress={addImage.run}
        />
        <DesignButton onPick={onAdd} />
      </View>
    </>
  );
}
