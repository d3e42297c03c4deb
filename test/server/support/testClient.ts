import { randomUUID } from 'node:crypto';
import { buildRequest, parseResponse } from '@worksprig/core/client';
import { uploadFile } from '@worksprig/core/files';

export function generateEmail(localPart = 'user') {
  return `${localPart}.${randomUUID().slice(0, 8)}@example.com`;
}

/** An HTTP client without retries. It follows no redirect. */
export function createTestClient(serverUrl, defaultHeaders = {}) {
  /** `body` is sent as JSON when it is a plain object, and unchanged otherwise. */
  async function sendRequest(method, url, { body, headers } = {}) {
    const isJson = body?.constructor === Object;
    const response = await fetch(new URL(url, serverUrl), {
      method,
      redirect: 'manual',
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...defaultHeaders,
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJsonBody =
      bytes.length > 0 &&
      response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: hasJsonBody ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  /** Returns the response, whatever its status. */
  function sendOperation(operation, input = {}, options = {}) {
    const { method, url, body } = buildRequest(serverUrl, operation, input);
    return sendRequest(method, url, { ...options, body: options.body ?? body });
  }

  /** Returns the output, or throws an `ApiError`. */
  async function callOperation(operation, input = {}, options = {}) {
    return parseResponse(
      operation,
      await sendOperation(operation, input, options),
    );
  }

  function uploadContent(fileName, content) {
    return callOperation(
      uploadFile,
      {},
      { body: buildFileForm(fileName, content) },
    );
  }

  return {
    headers: defaultHeaders,
    request: sendRequest,
    send: sendOperation,
    call: callOperation,
    upload: uploadContent,
  };
}

export function buildFileForm(fileName, content) {
  const form = new FormData();
  form.set('file', new Blob([content]), fileName);
  return form;
}
