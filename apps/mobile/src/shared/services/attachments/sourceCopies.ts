import type { FileStore } from '@/platform/fileStore';

// The cache subdirectories of expo-audio (Android, iOS), expo-image-manipulator and
// expo-image-picker.
const SOURCE_DIRECTORIES = ['Audio', 'ExpoAudio', 'ImageManipulator', 'ImagePicker'];

/** Deletes the plaintext of recordings and picked media that were neither sent nor discarded. */
export async function deleteSourceCopies(fileStore: FileStore): Promise<void> {
  await Promise.all(SOURCE_DIRECTORIES.map((path) => fileStore.deleteDirectory(path)));
}
