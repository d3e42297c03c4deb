import {
  MAX_CARD_COUNT,
  MAX_GALLERY_IMAGE_COUNT,
  type SiteBlockOfType,
} from '@worksprig/core/blocks';
import { getPageTitle, type SiteContent } from '@worksprig/core/sites';
import { useFormikContext } from 'formik';
import { View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { Button, FileImage, Pill, TextField, type FieldProps } from '../ui';
import { AddImageButtons } from './AddImageButtons';
import { DesignImageField } from './DesignImageField';
import { ListField } from './ListField';

/** A link to one of the site's pages, or to anywhere else. */
export function SiteLinkField(props: FieldProps) {
  const { pages = [] } = useFormikContext<Partial<SiteContent>>().values;
  const { value, setValue } = useFormField<string | undefined>(props.name);
  return (
    <View className="gap-2">
      <TextField
        {...props}
        kind="url"
        placeholder="https://, or choose a page"
      />
      <View className="flex-row flex-wrap gap-2">
        {pages.map(page => (
          <Pill
            key={page.path}
            label={getPageTitle(page)}
            accessibilityLabel={`Link to ${getPageTitle(page)}`}
            isSelected={page.path === value}
            onPress={() => setValue(page.path)}
          />
        ))}
      </View>
    </View>
  );
}

export function PictureFields({ path }: { path: string }) {
  return (
    <>
      <DesignImageField name={`${path}.fileId`} label="Picture" />
      <TextField
        name={`${path}.alt`}
        label="Picture description"
        hint="For people who can’t see the picture."
      />
    </>
  );
}

export function ButtonFields({ path }: { path: string }) {
  return (
    <>
      <TextField name={`${path}.label`} label="Button label" />
      <SiteLinkField name={`${path}.url`} label="Button link" />
    </>
  );
}

export function CardsFields({ path }: { path: string }) {
  return (
    <ListField<SiteBlockOfType<'cards'>['cards'][number]>
      name={`${path}.cards`}
      label="Services, prices or reviews"
      itemName="card"
      maxCount={MAX_CARD_COUNT}
      hasTallItems
      renderItem={(_card, index) => (
        <>
          <TextField
            name={`${path}.cards.${index}.title`}
            label={`Card ${index + 1} title`}
          />
          <TextField
            name={`${path}.cards.${index}.text`}
            label={`Card ${index + 1} text`}
            multiline
          />
        </>
      )}
      renderAddButton={addCard => (
        <Button
          label="Add a card"
          icon="plus"
          variant="secondary"
          onPress={() => addCard({ title: '', text: '' })}
        />
      )}
    />
  );
}

export function GalleryFields({ path }: { path: string }) {
  return (
    <ListField<SiteBlockOfType<'gallery'>['images'][number]>
      name={`${path}.images`}
      label="Pictures"
      itemName="picture"
      maxCount={MAX_GALLERY_IMAGE_COUNT}
      hasTallItems
      renderItem={({ fileId }, index) => (
        <View className="flex-row gap-3">
          <FileImage
            fileId={fileId}
            label={`Picture ${index + 1}`}
            width={320}
            className="h-20 w-20"
          />
          <View className="flex-1">
            <TextField
              name={`${path}.images.${index}.alt`}
              label={`Description ${index + 1}`}
            />
          </View>
        </View>
      )}
      renderAddButton={addImage => (
        <AddImageButtons
          label="Add a picture"
          onAdd={fileId => addImage({ fileId, alt: '' })}
        />
      )}
    />
  );
}
