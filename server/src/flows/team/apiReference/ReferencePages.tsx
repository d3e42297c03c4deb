import { formatCount, type Operation } from '@worksprig/core/common';
import { API_REFERENCE_PATH } from '@worksprig/core/workspaces';
import type { ReactNode } from 'react';
import type * as z from 'zod';
import { PageShell } from '../../../platform/pages/PageShell';
import {
  CONVENTIONS,
  describeAccess,
  formatResourceTitle,
  getResourceName,
} from './descriptions';
import { FieldList } from './FieldList';
import { convertSchema, splitInput } from './jsonSchemas';

function ReferenceShell(props: { title: string; children: ReactNode }) {
  return <PageShell {...props} stylesheets={['apiReference.css']} isWide />;
}

function ResourceLinks({
  title,
  resourceNames,
  operations,
}: {
  title: string;
  resourceNames: string[];
  operations: Operation[];
}) {
  return (
    <nav className="card" aria-label={title}>
      <h2>{title}</h2>
      <div className="resources">
        {resourceNames.map(name => (
          <a key={name} href={`${API_REFERENCE_PATH}/${name}`}>
            {formatResourceTitle(name)}
            <small>
              {formatCount(
                operations.filter(
                  operation => getResourceName(operation) === name,
                ).length,
                'operation',
              )}
            </small>
          </a>
        ))}
      </div>
    </nav>
  );
}

export function ReferenceIndexPage({
  operations,
  serverUrl,
}: {
  operations: Operation[];
  serverUrl: string;
}) {
  const resourceNames = [...new Set(operations.map(getResourceName))].sort();
  const keyResourceNames = new Set(
    operations
      .filter(({ callers }) => callers.includes('key'))
      .map(getResourceName),
  );
  return (
    <ReferenceShell title="API reference">
      <section className="card">
        <h1>API reference</h1>
        <p className="muted">
          The app uses this same API.{' '}
          <a href="/app/settings/api-keys">Create a key</a>, then try a first
          request, or give <a href="/openapi.json">openapi.json</a> to your
          client generator.
        </p>
        <pre>{`curl ${serverUrl}/contacts \\\n  -H "Authorization: Bearer $WORKSPRIG_KEY"`}</pre>
        <ul className="conventions">
          {CONVENTIONS.map(text => (
            <li key={text}>{text}</li>
          ))}
        </ul>
      </section>
      <ResourceLinks
        title="Open to API keys"
        resourceNames={resourceNames.filter(name => keyResourceNames.has(name))}
        operations={operations}
      />
      <ResourceLinks
        title="For guests and signed-in people"
        resourceNames={resourceNames.filter(
          name => !keyResourceNames.has(name),
        )}
        operations={operations}
      />
    </ReferenceShell>
  );
}

function InputFields({
  title,
  schema,
}: {
  title: string;
  schema?: z.ZodObject;
}) {
  if (!schema || Object.keys(schema.shape).length === 0) {
    return null;
  }
  return (
    <details open>
      <summary>{title}</summary>
      <FieldList schema={convertSchema(schema, 'input')} marksRequired />
    </details>
  );
}

function OperationCard({ operation }: { operation: Operation }) {
  const { name, summary, method, output, responseMediaType } = operation;
  const { path, query, body } = splitInput(operation);
  return (
    <section className="card" id={name}>
      <h2 className="route">
        <span className={`method ${method.toLowerCase()}`}>{method}</span>{' '}
        {operation.path}
      </h2>
      <p>
        {summary}.
        <small>
          <code>{name}</code> · {describeAccess(operation)}
        </small>
      </p>
      <InputFields title="Path" schema={path} />
      <InputFields title="Query" schema={query} />
      <InputFields title="JSON body" schema={body} />
      <details>
        <summary>Response</summary>
        {responseMediaType ? (
          <code>{responseMediaType}</code>
        ) : (
          <FieldList
            schema={convertSchema(output, 'output')}
            marksRequired={false}
          />
        )}
      </details>
    </section>
  );
}

export function ResourcePage({
  resourceName,
  operations,
}: {
  resourceName: string;
  operations: Operation[];
}) {
  const title = formatResourceTitle(resourceName);
  return (
    <ReferenceShell title={`${title} · API reference`}>
      <a className="back" href={API_REFERENCE_PATH}>
        ‹ API reference
      </a>
      <h1>{title}</h1>
      {operations.map(operation => (
        <OperationCard key={operation.name} operation={operation} />
      ))}
    </ReferenceShell>
  );
}
