import { calls, type Call, type CallInput, type CallName, type CallOutput } from '@turnout/shared';

export interface Outcome<Data> {
  status: number;
  data: Data;
  error?: { code: string; message: string; fields?: Record<string, string> };
}

export interface LooseInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  /** JSON, or a `FormData` for an upload. */
  body?: unknown;
}

export interface Client {
  /** The call's data. Throws unless it succeeds. */
  call<Name extends CallName>(name: Name, input?: CallInput<Name>): Promise<CallOutput<Name>>;
  /** The status with the data or the error, for calls that may be refused. Takes any input. */
  attempt<Name extends CallName>(
    name: Name,
    input?: LooseInput,
  ): Promise<Outcome<CallOutput<Name>>>;
  /** The bare response, for downloads and headers. */
  fetch(name: CallName, input?: LooseInput): Promise<Response>;
}

export function callUrl(serverUrl: string, call: Call, { params, query }: LooseInput): URL {
  const path = call.path.replace(/:(\w+)/g, (_match, name: string) => {
    if (params?.[name] === undefined) throw new Error(`${call.path} needs params.${name}`);
    return encodeURIComponent(params[name]);
  });
  const url = new URL(`/api/v1${path}`, serverUrl);
  for (const [name, value] of Object.entries(query ?? {})) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return url;
}

/** Makes calls by their name in the shared table, over real HTTP. */
export function createClient(serverUrl: string, token?: () => Promise<string>): Client {
  const send: Client['fetch'] = async (name, input = {}) => {
    const call: Call = calls[name];
    const { body } = input;
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(callUrl(serverUrl, call, input), {
      method: call.method.toUpperCase(),
      headers: {
        ...(token && { Authorization: `Bearer ${await token()}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  };

  const attempt: Client['attempt'] = async (name, input) => {
    const response = await send(name, input);
    const text = await response.text();
    // Parsed here: the objects of `response.json()` fail Jest's strict equality, being foreign.
    const isJson = response.headers.get('content-type')?.includes('application/json');
    return { status: response.status, ...(isJson ? JSON.parse(text) : { data: text }) };
  };

  return {
    fetch: send,
    attempt,
    async call(name, input) {
      const { status, data, error } = await attempt(name, input as LooseInput);
      if (status >= 300) throw new Error(`${name} answered ${status}: ${JSON.stringify(error)}`);
      return data;
    },
  };
}
