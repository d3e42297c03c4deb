import axios from 'axios';
import {
  fillPath,
  hasJsonBody,
  listPathParameters,
  problemSchema,
  type HttpMethod,
  type Operation,
  type OperationOutput,
} from '../common';
import { ApiError, NetworkError } from './errors';

const READ_TIMEOUT_MS = 10_000;
// A write may wait for a model call or a PDF export.
const WRITE_TIMEOUT_MS = 60_000;

export interface HttpRequest {
  method: HttpMethod;
  url: string;
  headers: Record<string, string>;
  body?: Record<string, unknown>;
}

export interface HttpResponse {
  status: number;
  /** Parsed JSON, or the transport's own result for a successful download. */
  body: unknown;
}

/** Sends one request. Rejects with `NetworkError` when no response arrives. */
export type Transport = (request: HttpRequest) => Promise<HttpResponse>;

export const sendJsonRequest: Transport = async ({
  method,
  url,
  headers,
  body,
}) => {
  try {
    const response = await axios.request({
      method,
      url,
      headers,
      data: body,
      timeout: method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
      validateStatus: () => true,
    });
    return { status: response.status, body: response.data };
  } catch {
    throw new NetworkError();
  }
};

export function buildRequest(
  serverUrl: string,
  operation: Operation,
  input: Record<string, unknown>,
): Omit<HttpRequest, 'headers'> {
  const { method } = operation;
  const url =
    serverUrl +
    fillPath(operation, name => encodeURIComponent(String(input[name])));
  const pathParameters = listPathParameters(operation);
  const fields = Object.entries(input).filter(
    ([name, value]) => value !== undefined && !pathParameters.includes(name),
  );
  if (hasJsonBody(operation)) {
    return { method, url, body: Object.fromEntries(fields) };
  }
  const query = fields
    .map(
      ([name, value]) =>
        `${name}=${encodeURIComponent(typeof value === 'string' ? value : JSON.stringify(value))}`,
    )
    .join('&');
  return { method, url: query ? `${url}?${query}` : url };
}

export function parseResponse<O extends Operation>(
  operation: O,
  { status, body }: HttpResponse,
): OperationOutput<O> {
  if (status < 200 || status >= 300) {
    const problem = problemSchema.safeParse(body);
    // An error that is not a problem document came from a proxy or a captive portal.
    throw problem.success ? new ApiError(problem.data) : new NetworkError();
  }
  if (typeof body === 'string' && !operation.responseMediaType) {
    throw new NetworkError();
  }
  return operation.output.parse(body) as OperationOutput<O>;
}
