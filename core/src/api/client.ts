import type {Endpoint, ReplyOf, RequestOf} from './endpoint';
import {ApiError, errorReplySchema, UnreachableError} from './errors';

/** The part of an axios instance that the client needs. Its owner sets address and credentials. */
interface HttpClient {
  request(config: {
    method: Endpoint['method'];
    url: string;
    data: unknown;
    headers: Record<string, string | false>;
    signal: AbortSignal | undefined;
    validateStatus: () => true;
  }): Promise<{status: number; data: unknown}>;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  signal?: AbortSignal;
}

type CallArguments<E extends Endpoint> = keyof RequestOf<E> extends never
  ? [request?: {signal?: AbortSignal}]
  : [request: RequestOf<E> & {signal?: AbortSignal}];

/** Rejects with `ApiError` for a refusal, and `UnreachableError` when the API did not answer. */
export type ApiCall = <E extends Endpoint>(
  endpoint: E,
  ...request: CallArguments<E>
) => Promise<ReplyOf<E>>;

export function createApiCall(http: HttpClient): ApiCall {
  const call = async (endpoint: Endpoint, parts: RequestParts = {}): Promise<unknown> => {
    const {status, data} = await http
      .request({
        method: endpoint.method,
        url: urlOf(endpoint, parts),
        data: parts.body,
        // `false` stops axios from calling an empty POST a form.
        headers: {
          'Content-Type': endpoint.body ? (endpoint.bodyType ?? 'application/json') : false,
        },
        signal: parts.signal,
        validateStatus: () => true,
      })
      .catch((cause: unknown) => {
        throw new UnreachableError(cause);
      });
    if (status >= 300) {
      throw toError(data);
    }
    const reply = endpoint.reply?.safeParse(data);
    if (reply ? !reply.success : status !== 204) {
      throw new UnreachableError(reply?.error);
    }
    return reply?.data;
  };
  return call as ApiCall;
}

function urlOf({path}: Endpoint, {params = {}, query = {}}: RequestParts): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query)
    .map(([name, value]) => [name, String(value ?? '')] as const)
    .filter(([, text]) => text !== '')
    .map(([name, text]) => `${name}=${encodeURIComponent(text)}`);
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

function toError(data: unknown): Error {
  const reply = errorReplySchema.safeParse(data);
  if (!reply.success) {
    return new UnreachableError(reply.error);
  }
  const {code, message, ...details} = reply.data.error;
  return new ApiError(code, message, details);
}
