import type { Contact } from '@worksprig/core/contacts';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { formatDate } from '../../utils/dates';
import { Badge, Card, Row, showErrorToast, Text } from '../ui';

const LINK_CELL_CLASS = 'min-w-56 grow basis-2/5';
const FIELD_CELL_CLASS = 'min-w-32 grow basis-2/5';

function Field({
  label,
  className = FIELD_CELL_CLASS,
  children,
}: {
  label: string;
  className?: string;
  children: ReactNode;
}) {
  return (
    <View className={`gap-0.5 py-2 ${className}`}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="small" selectable>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

function openMailApp(email: string) {
  const address = email.split('@').map(encodeURIComponent).join('@');
  Linking.openURL(`mailto:${address}`).catch(() =>
    showErrorToast('This device has no email app.'),
  );
}

function openPhoneApp(phone: string) {
  // Text such as "ext. 12" ends the number, and "(0)" is not dialled after a country code.
  const [number = ''] = /\+?[\d(][\d ()./-]*/.exec(phone) ?? [];
  const digits = number.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[^\d+]/g, '');
  Linking.openURL(`tel:${digits}`).catch(() =>
    showErrorToast('This device can’t make calls.'),
  );
}

export function ContactFieldsCard({ contact }: { contact: Contact }) {
  const { email, phone, tags, customFields, notes, createdAt } = contact;
  return (
    <Card title="Details">
      <View className="-mb-2 flex-row flex-wrap gap-x-4">
        <View className={LINK_CELL_CLASS}>
          <Row
            title={email}
            subtitle="Send an email"
            icon="email-outline"
            iconTone="action"
            onPress={() => openMailApp(email)}
          />
        </View>
        {phone ? (
          <View className={LINK_CELL_CLASS}>
            <Row
              title={phone}
              subtitle="Call"
              icon="phone-outline"
              iconTone="action"
              onPress={() => openPhoneApp(phone)}
            />
          </View>
        ) : null}
      </View>
      <View className="-mb-2 flex-row flex-wrap gap-x-4">
        {tags.length > 0 && (
          <Field label="Tags">
            <View className="flex-row flex-wrap gap-1.5">
              {tags.map(tag => (
                <Badge key={tag} label={tag} />
              ))}
            </View>
          </Field>
        )}
        {Object.keys(customFields)
          .sort((first, second) => first.localeCompare(second))
          .map(name => (
            <Field key={name} label={name}>
              {customFields[name]}
            </Field>
          ))}
        <Field label="Added">{formatDate(createdAt)}</Field>
        {notes ? (
          <Field label="Notes" className="w-full">
            {notes}
          </Field>
        ) : null}
      </View>
    </Card>
  );
}
