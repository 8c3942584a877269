import { createAttachmentClient, createFakeUploadsApi } from '../../../../testing/attachments';

describe.each(['start', 'wipe'] as const)('%s', (phase) => {
  it.each([
    'Audio/recording.m4a',
    'ExpoAudio/recording.m4a',
    'ImageManipulator/photo.jpg',
    'ImagePicker/video.mp4',
  ])('deletes the unsent file %s', async (path) => {
    const { service, fileStore } = await createAttachmentClient(createFakeUploadsApi());
    await fileStore.writeBytes(path, 0, Uint8Array.of(1));

    await service[phase]();

    expect(await fileStore.getSize(path)).toBeNull();
  });
});

it('keeps a staged file on start', async () => {
  const { service, stageContent } = await createAttachmentClient(createFakeUploadsApi());
  const { id } = await stageContent(Uint8Array.of(1));

  await service.start();

  await expect(service.upload(id)).resolves.toMatchObject({ sizeBytes: 1 });
});

it('deletes a staged file on wipe', async () => {
  const { service, fileStore, stageContent } = await createAttachmentClient(createFakeUploadsApi());
  await stageContent(Uint8Array.of(1));

  await service.wipe();

  expect(await fileStore.listDirectory('attachments')).toEqual([]);
});
