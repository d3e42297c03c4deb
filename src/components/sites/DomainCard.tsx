import {
  domainNameSchema,
  setSiteDomain,
  verifySiteDomain,
  type Site,
} from '@worksprig/core/sites';
import { FormikProvider } from 'formik';
import { View } from 'react-native';
import * as z from 'zod';
import { useConfirmedCall } from '../../hooks/settings/useConfirmedCall';
import { useCopyText } from '../../hooks/settings/useCopyText';
import { useAction } from '../../hooks/useAction';
import { useApiCall } from '../../hooks/useApiCall';
import { useForm } from '../../hooks/useForm';
import {
  Badge,
  Button,
  Card,
  IconButton,
  OnlineButton,
  Row,
  showErrorToast,
  showToast,
  SubmitButton,
  Text,
  TextField,
} from '../ui';

type SiteDomain = NonNullable<Site['domain']>;

const domainFormSchema = z.object({ domain: domainNameSchema });

const RECORD_PURPOSES = {
  TXT: 'proves that it’s yours',
  CNAME: 'sends visitors here',
};

function DomainForm({ id }: { id: string }) {
  const call = useApiCall();
  const form = useForm({
    schema: domainFormSchema,
    initialValues: { domain: '' },
    onSubmit: ({ domain }) => call(setSiteDomain, { id, domain }),
  });
  return (
    <Card title="Your own domain">
      <FormikProvider value={form}>
        <TextField
          name="domain"
          label="Domain"
          kind="url"
          placeholder="www.example.com"
          hint="You’ll add two records where you bought the domain."
        />
        <SubmitButton submitLabel="Add domain" operation={setSiteDomain} />
      </FormikProvider>
    </Card>
  );
}

function DnsRecord({ type, name, value }: SiteDomain['records'][number]) {
  const copyText = useCopyText();
  return (
    <View className="rounded-lg border border-line bg-page pl-3 pt-3">
      <Text variant="overline" tone="secondary">
        {type} record: {RECORD_PURPOSES[type]}
      </Text>
      {Object.entries({ Name: name, Value: value }).map(([label, text]) => (
        <Row
          key={label}
          title={label}
          subtitle={text}
          action={
            <IconButton
              icon="content-copy"
              label={`Copy ${type} ${label.toLowerCase()}`}
              variant="plain"
              onPress={() => copyText(text, `${label} copied`)}
            />
          }
        />
      ))}
    </View>
  );
}

function DomainStatus({ id, domain }: { id: string; domain: SiteDomain }) {
  const call = useApiCall();
  const verifyDomain = useAction(async () => {
    const site = await call(verifySiteDomain, { id });
    if (site.domain?.isVerified) {
      showToast('Domain verified');
    } else {
      showErrorToast(
        'We can’t see the TXT record yet. New records can take an hour to show.',
      );
    }
  });
  const requestRemoval = useConfirmedCall(
    setSiteDomain,
    { id, domain: null },
    {
      title: `Remove ${domain.name}?`,
      message: 'Your site stays at its Worksprig link.',
      confirmLabel: 'Remove',
      successMessage: 'Domain removed',
    },
  );

  return (
    <Card title={domain.name}>
      <View className="flex-row">
        <Badge
          label={domain.isVerified ? 'Verified' : 'Not verified'}
          status={domain.isVerified ? 'success' : 'warning'}
        />
      </View>
      <Text variant="small" tone="muted">
        {domain.isVerified
          ? 'Keep these records in your domain’s DNS settings.'
          : 'Add these records in your domain’s DNS settings, then check them here.'}
      </Text>
      {domain.records.map(record => (
        <DnsRecord key={record.type} {...record} />
      ))}
      {!domain.isVerified && (
        <OnlineButton
          operation={verifySiteDomain}
          label="Check now"
          isLoading={verifyDomain.isPending}
          onPress={verifyDomain.run}
        />
      )}
      <Button label="Remove domain" variant="danger" onPress={requestRemoval} />
    </Card>
  );
}

export function DomainCard({ site: { id, domain } }: { site: Site }) {
  return domain ? (
    <DomainStatus id={id} domain={domain} />
  ) : (
    <DomainForm id={id} />
  );
}
