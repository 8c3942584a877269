import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

// An 8 MiB part takes about 10 minutes at 120 kbps.
const PART_TIMEOUT_MS = 600_000;
// React Native's XMLHttpRequest passes binary bodies through base64; Expo's fetch does not.
const PART_REQUEST_CONFIG = { adapter: 'fetch', timeout: PART_TIMEOUT_MS };

interface PartRequest {
  uploadId: string;
  partNumber: number;
  signal?: AbortSignal;
}

export interface UploadsApi {
  createUpload(sizeBytes: number): Promise<Schemas['Upload']>;
  uploadPart(request: PartRequest, content: ArrayBuffer): Promise<void>;
  completeUpload(uploadId: string): Promise<void>;
  downloadPart(request: PartRequest): Promise<Uint8Array>;
}

export function createUploadsApi(http: AxiosInstance): UploadsApi {
  return {
    async createUpload(sizeBytes) {
      const body: Schemas['UploadRequest'] = { size_bytes: sizeBytes };
      return (await http.post('/uploads', body)).data;
    },
    async uploadPart({ uploadId, partNumber, signal }, content) {
      await http.put(`/uploads/${uploadId}/parts/${partNumber}`, content, {
        ...PART_REQUEST_CONFIG,
        headers: { 'Content-Type': 'application/octet-stream' },
        signal,
      });
    },
    async completeUpload(uploadId) {
      await http.post(`/uploads/${uploadId}/complete`);
    },
    async downloadPart({ uploadId, partNumber, signal }) {
      const response = await http.get<ArrayBuffer>(`/uploads/${uploadId}/parts/${partNumber}`, {
        ...PART_REQUEST_CONFIG,
        responseType: 'arraybuffer',
        signal,
      });
      return new Uint8Array(response.data);
    },
  };
}
