import { createMultipartOptions, unwrapData } from '@/api/client';
import { ApiError, isRetryableError } from '@/api/errors';
import type { ErrorCode, LabelDraft, LabelPreview } from '@/api/schema';
import type { AccountScope } from '@/sync/accountScope';
import { requireUserId } from '@/sync/environment';

import type { LabelScan, QueuedLabelScan } from './labelScanSchema';

/** These have a retryable status, but repeating the upload is unlikely to help. */
const ENGINE_FAILURE_CODES: readonly ErrorCode[] = ['ocr-unavailable', 'ocr-timeout'];

/** The API calls that turn a photo into text, and text into an analysis. */
export function createLabelReader(scope: AccountScope) {
  const { api, transferApi, services } = scope;

  /** A photo whose file is no longer on the device has the outcome `no-list`. */
  async function readPhoto(photoId: string): Promise<LabelDraft> {
    const file = await services.photoStore.getMultipartFile(requireUserId(scope), photoId);
    if (!file) return { outcome: 'no-list', text: '' };
    return unwrapData(transferApi.POST('/labels/photo', createMultipartOptions({}, file)));
  }

  function analyzeText(text: string, productName = ''): Promise<LabelPreview> {
    return unwrapData(api.POST('/labels/analysis', { body: { text, productName } }));
  }

  async function fetchNextState(scan: QueuedLabelScan): Promise<LabelScan> {
    if (scan.status === 'textQueued') {
      return { ...scan, status: 'analyzed', label: await analyzeText(scan.text, scan.productName) };
    }
    const { outcome, text } = await readPhoto(scan.photoId);
    return outcome === 'blurred' || outcome === 'no-list'
      ? { ...scan, status: 'unreadable', outcome }
      : { ...scan, status: 'draft', text, isPartial: outcome === 'partial' };
  }

  /** Returns `scan` in its next status. Rejects if it should stay queued. */
  async function processScan(scan: QueuedLabelScan): Promise<LabelScan> {
    try {
      return await fetchNextState(scan);
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      return scan.status === 'textQueued'
        ? { ...scan, status: 'draft' }
        : { ...scan, status: 'failed', errorCode: error.body.code };
    }
  }

  return { readPhoto, analyzeText, processScan };
}

function isPermanentError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return !isRetryableError(error) || ENGINE_FAILURE_CODES.includes(error.body.code);
}
