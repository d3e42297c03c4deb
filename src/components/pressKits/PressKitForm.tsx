import {
  createPressKit,
  PRESS_KIT_LIMITS,
  type PressKit,
} from '@worksprig/core/pressKits';
import { useServices } from '../../context/ServicesContext';
import { usePressKitForm } from '../../hooks/pressKits/usePressKitForm';
import { useFormField } from '../../hooks/useFormField';
import { RichTextField } from '../blocks';
import { AddImageButtons } from '../blocks/AddImageButtons';
import { ListField } from '../blocks/ListField';
import {
  Button,
  FieldFrame,
  FileImage,
  FormPage,
  Input,
  SwitchField,
  Text,
  TextField,
} from '../ui';

interface ImageListFieldProps {
  name: 'logos' | 'assets';
  label: string;
  itemName: string;
}

function ImageListField(props: ImageListFieldProps) {
  return (
    <ListField<string>
      {...props}
      maxCount={PRESS_KIT_LIMITS[props.name]}
      hasTallItems
      renderItem={(fileId, index) => (
        <FileImage
          fileId={fileId}
          label={`${props.itemName} ${index + 1}`}
          resizeMode="contain"
          className="h-24"
        />
      )}
      renderAddButton={addImage => (
        <AddImageButtons label={`Add ${props.itemName}`} onAdd={addImage} />
      )}
    />
  );
}

function LinkInput({ index }: { index: number }) {
  const { value, error, setValue, markTouched } = useFormField<string>(
    `links.${index}`,
  );
  return (
    <>
      <Input
        label={`Link ${index + 1}`}
        kind="url"
        placeholder="https://"
        value={value}
        isInvalid={error !== undefined}
        onChangeText={setValue}
        onBlur={markTouched}
      />
      {error ? (
        <Text role="alert" variant="small" tone="danger-ink">
          {error}
        </Text>
      ) : null}
    </>
  );
}

export function PressKitForm({
  kit,
  onSaved,
}: {
  kit?: PressKit;
  onSaved(savedKit: PressKit): void;
}) {
  const { api } = useServices();
  const { form, changeTitle } = usePressKitForm(kit, onSaved);
  const { slug } = form.values;
  return (
    <FormPage
      form={form}
      title={kit ? 'Edit press kit' : 'New press kit'}
      operation={createPressKit}
    >
      <TextField name="title" label="Title" onChangeText={changeTitle} />
      <TextField
        name="slug"
        label="Link name"
        kind="url"
        hint={
          kit && slug !== kit.slug
            ? 'The old link will stop working.'
            : `${api.serverUrl}/press/${slug}`
        }
      />
      <FieldFrame label="Bio">
        <RichTextField name="bio" label="Bio" />
      </FieldFrame>
      <ImageListField name="logos" label="Logos" itemName="logo" />
      <ImageListField name="assets" label="Images" itemName="image" />
      <ListField<string>
        name="links"
        label="Links"
        itemName="link"
        maxCount={PRESS_KIT_LIMITS.links}
        renderItem={(_url, index) => <LinkInput index={index} />}
        renderAddButton={addLink => (
          <Button
            label="Add link"
            icon="plus"
            variant="secondary"
            onPress={() => addLink('')}
          />
        )}
      />
      <Text role="heading" aria-level={2} variant="heading">
        Press contact (optional)
      </Text>
      <TextField name="contactName" label="Name" />
      <TextField name="contactEmail" label="Email" kind="email" />
      <TextField name="contactPhone" label="Phone" kind="phone" />
      <SwitchField
        name="isPublic"
        label="Public page"
        hint="When this is off, nobody can open the page or its files."
      />
    </FormPage>
  );
}
