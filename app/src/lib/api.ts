import { calls, type Call, type CallInput, type CallName, type CallOutput } from '@turnout/shared';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { withAccessToken } from './credentials';
import { send, type LooseInput } from './http';

export { ApiError, errorMessage } from '../utils/apiError';

export function request(
  name: CallName,
  input: LooseInput,
  config: AxiosRequestConfig = {},
): Promise<AxiosResponse> {
  const call: Call = calls[name];
  if (call.access === 'public') return send(name, input, config);
  return withAccessToken((token) =>
    send(name, input, {
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${token}` },
    }),
  );
}

type Arguments<Name extends CallName> =
  object extends CallInput<Name> ? [input?: CallInput<Name>] : [input: CallInput<Name>];

/** Makes one of the server's calls, and throws an `ApiError` when it fails. */
export async function api<Name extends CallName>(
  name: Name,
  ...[input]: Arguments<Name>
): Promise<CallOutput<Name>> {
  const response = await request(name, (input ?? {}) as LooseInput);
  return response.data.data as CallOutput<Name>;
}
