import { File } from 'expo-file-system';

import { fileStore } from './fileStore';

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  FileMode: { ReadOnly: 'r', ReadWrite: 'rw' },
  Paths: { cache: 'file:///cache' },
}));

function mockFile({ exists = true } = {}) {
  const handle = { offset: 0, readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };
  const file = { exists, size: 0, create: jest.fn(), open: jest.fn(() => handle) };
  jest.mocked(File).mockImplementation(() => file);
  return { file, handle };
}

describe('fileStore', () => {
  it('reads a range beyond 4 GiB through a handle', async () => {
    const { handle } = mockFile();
    handle.readBytes.mockImplementation((length) => [handle.offset, length]);

    await expect(fileStore.readBytes('file', 2 ** 32 + 1, 16)).resolves.toEqual([2 ** 32 + 1, 16]);
  });

  it('creates a missing file before writing', async () => {
    const { file } = mockFile({ exists: false });

    await fileStore.writeBytes('file', 0, new Uint8Array(1));

    expect(file.create).toHaveBeenCalledWith({ intermediates: true });
  });

  it('closes the handle when a write fails', async () => {
    const { handle } = mockFile();
    handle.writeBytes.mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await expect(fileStore.writeBytes('file', 0, new Uint8Array(1))).rejects.toThrow();

    expect(handle.close).toHaveBeenCalled();
  });

  it('distinguishes a missing file from an empty one', async () => {
    mockFile({ exists: false });

    await expect(fileStore.getSize('file')).resolves.toBeNull();
  });
});
