/** Operations on files that pickers, the recorder and the attachment service identify by URI. */
export interface MediaFiles {
  getSize(uri: string): Promise<number>;
  /** Deletes only the app's own temporary copies. Any other file may be the user's original. */
  deleteCachedFile(uri: string): void;
  /** Returns the URI of a cached image of the video's first frame. */
  extractVideoFrame(videoUri: string): Promise<string>;
  openShareSheet(uri: string, file: { name: string; mimeType: string }): Promise<void>;
}
