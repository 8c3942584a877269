export * from './formatDate';
export * from './formatDuration';
export * from './formatFileSize';
export * from './names';
