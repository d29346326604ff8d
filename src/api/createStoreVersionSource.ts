import { type AxiosResponse, create as createHttpClient } from 'axios';
import { runTimedLookup } from '../services/runTimedLookup';
import {
  type StoreListing,
  StoreLookupError,
  type StoreVersionSource,
} from '../services/StoreVersionSource';
import { isCaptchaPage, parseStoreListing } from './parseStoreListing';

const STORE_ORIGIN = 'https://play.google.com';
const LISTING_PATH = '/store/apps/details';
const THROTTLING_STATUSES = [429, 503];

interface StoreVersionSourceOptions {
  /** An origin, such as "https://play.google.com". */
  baseUrl?: string;
  timeoutMs?: number;
}

function requestPage(baseUrl: string, packageName: string, signal: AbortSignal) {
  return createHttpClient({ baseURL: baseUrl })
    .get<string>(LISTING_PATH, {
      // The language is fixed, so that the request does not reveal the user's.
      params: { id: packageName, hl: 'en' },
      // Without no-store, React Native's HTTP client may keep pages in its disk cache.
      headers: { Accept: 'text/html', 'Cache-Control': 'no-store' },
      // React Native sends and stores cookies by default.
      withCredentials: false,
      responseType: 'text',
      validateStatus: null,
      signal,
    })
    .catch(error => {
      throw new StoreLookupError('network', `The request for "${packageName}" failed: ${error}`);
    });
}

function readListing({ status, data: html }: AxiosResponse<string>, packageName: string) {
  const description = `The store answered "${packageName}" with status ${status}`;
  if (status === 404) {
    return { status: 'missing', version: null, updatedAt: null, releaseNotes: null } as const;
  }
  if (THROTTLING_STATUSES.includes(status)) {
    throw new StoreLookupError('throttled', description);
  }
  if (status >= 500) {
    throw new StoreLookupError('network', description);
  }
  try {
    return parseStoreListing(html, packageName);
  } catch (error) {
    throw isCaptchaPage(html)
      ? new StoreLookupError('throttled', `${description} and a captcha page`)
      : new StoreLookupError('unreadable', `${description}: ${error}`);
  }
}

/** Reads versions from the store's public listing pages. A request carries only the package name. */
export function createStoreVersionSource({
  baseUrl = STORE_ORIGIN,
  timeoutMs,
}: StoreVersionSourceOptions = {}): StoreVersionSource {
  async function fetchListing(packageName: string, signal: AbortSignal): Promise<StoreListing> {
    return readListing(await requestPage(baseUrl, packageName, signal), packageName);
  }

  return {
    lookup: (packageName, { signal } = {}) =>
      runTimedLookup(timedSignal => fetchListing(packageName, timedSignal), { signal, timeoutMs }),
  };
}
