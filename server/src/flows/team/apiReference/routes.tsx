import { API_REFERENCE_PATH } from '@worksprig/core/workspaces';
import type { Router } from 'express';
import type { Context } from '../../../platform/context';
import { NotFoundError } from '../../../platform/errors';
import { sendPage } from '../../../platform/pages/sendPage';
import { getResourceName } from './descriptions';
import { buildOpenApiDocument } from './openApiDocument';
import { ReferenceIndexPage, ResourcePage } from './ReferencePages';

export function registerApiReference(
  router: Router,
  { bindings, settings }: Context,
): void {
  const operations = bindings.handlers.map(handler => handler.operation);
  let documentJson: string | undefined;

  router.get('/openapi.json', (_request, response) => {
    documentJson ??= JSON.stringify(
      buildOpenApiDocument(operations, settings.PUBLIC_URL),
    );
    response.type('json').send(documentJson);
  });

  router.get(API_REFERENCE_PATH, (_request, response) => {
    sendPage(
      response,
      <ReferenceIndexPage
        operations={operations}
        serverUrl={settings.PUBLIC_URL}
      />,
    );
  });

  router.get(`${API_REFERENCE_PATH}/:resourceName`, (request, response) => {
    const { resourceName } = request.params;
    const resourceOperations = operations.filter(
      operation => getResourceName(operation) === resourceName,
    );
    if (resourceOperations.length === 0) {
      throw new NotFoundError('page');
    }
    sendPage(
      response,
      <ResourcePage
        resourceName={resourceName}
        operations={resourceOperations}
      />,
    );
  });
}
