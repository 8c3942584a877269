export * from './countGraphemes';
export * from './formatDate';
export * from './formatDuration';
export * from './formatFileSize';
export * from './languages';
export * from './names';
