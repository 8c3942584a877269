import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

/** Keys and chunks are base64. */
export interface BackupsApi {
  listBackups(): Promise<Schemas['Backup'][]>;
  createBackup(body: Schemas['BackupRequest']): Promise<Schemas['Backup']>;
  deleteBackup(backupId: string): Promise<void>;
  unlockBackup(backupId: string, authenticationKey: string): Promise<Schemas['BackupUnlock']>;
  createArchive(backupId: string): Promise<Schemas['Archive']>;
  uploadChunk(archiveId: string, chunkIndex: number, ciphertext: string): Promise<void>;
  downloadChunk(archiveId: string, chunkIndex: number): Promise<Schemas['ArchiveChunk']>;
  completeArchive(archiveId: string): Promise<void>;
}

export function createBackupsApi(http: AxiosInstance): BackupsApi {
  return {
    listBackups: async () => (await http.get('/backups')).data,
    createBackup: async (body) => (await http.post('/backups', body)).data,
    deleteBackup: (backupId) => http.delete(`/backups/${backupId}`),
    unlockBackup: async (backupId, key) =>
      (await http.post(`/backups/${backupId}/unlock`, { authentication_key: key })).data,
    createArchive: async (backupId) => (await http.post(`/backups/${backupId}/archives`)).data,
    uploadChunk: (archiveId, chunkIndex, ciphertext) =>
      http.put(`/archives/${archiveId}/chunks/${chunkIndex}`, { ciphertext }),
    downloadChunk: async (archiveId, chunkIndex) =>
      (await http.get(`/archives/${archiveId}/chunks/${chunkIndex}`)).data,
    completeArchive: (archiveId) => http.post(`/archives/${archiveId}/complete`),
  };
}
