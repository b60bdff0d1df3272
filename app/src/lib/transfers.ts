import type { CallInput, CallName, CallOutput } from '@turnout/shared';
import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';
import { request } from './api';
import type { LooseInput } from './http';

const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export interface TransferOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface LocalFile {
  /** As a picker gives it: a file on a phone, a `blob:` or `data:` address in a browser. */
  uri: string;
  name: string;
  mimeType: string;
  /** A browser's picker also gives the file itself. */
  file?: Blob;
}

export interface Download {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

function configOf(
  direction: 'onUploadProgress' | 'onDownloadProgress',
  { onProgress, signal }: TransferOptions,
): AxiosRequestConfig {
  const report = ({ progress }: AxiosProgressEvent): void => onProgress?.(progress ?? 0);
  return { timeout: TRANSFER_TIMEOUT_MS, signal, [direction]: report };
}

/** For a call whose body is `'upload'`. */
export async function upload<Name extends CallName>(
  name: Name,
  input: Omit<CallInput<Name>, 'body'>,
  local: LocalFile,
  options: TransferOptions = {},
): Promise<CallOutput<Name>> {
  const body = new FormData();
  if (Platform.OS === 'web') {
    body.append('file', local.file ?? (await (await fetch(local.uri)).blob()), local.name);
  } else {
    // React Native's FormData streams a file from its address.
    body.append('file', {
      uri: local.uri,
      name: local.name,
      type: local.mimeType,
    } as unknown as Blob);
  }
  const response = await request(
    name,
    { ...(input as LooseInput), body },
    {
      ...configOf('onUploadProgress', options),
      headers: { 'Content-Type': 'multipart/form-data' },
    },
  );
  return response.data.data as CallOutput<Name>;
}

function fileNameIn(disposition: string): string {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  return encoded
    ? decodeURIComponent(encoded)
    : (/filename="?([^";]+)/.exec(disposition)?.[1] ?? 'download');
}

/** For a call whose output is `'file'`. Hand the result to `shareFile`. */
export async function download<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  options: TransferOptions = {},
): Promise<Download> {
  const { data, headers } = await request(name, input as LooseInput, {
    ...configOf('onDownloadProgress', options),
    responseType: 'arraybuffer',
  });
  return {
    name: fileNameIn(String(headers['content-disposition'])),
    mimeType: String(headers['content-type']).replace(/;.*/, ''),
    bytes: new Uint8Array(data as ArrayBuffer),
  };
}
