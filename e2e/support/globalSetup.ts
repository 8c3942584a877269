import { startIsolatedStack } from '../../scripts/stack/isolatedStack';
import { servePreview } from '../../scripts/stack/preview';
import { runManageCommand, stackConfig } from './stack';

export default async function startTestStack() {
  const [stack, previewServer] = await Promise.all([
    startIsolatedStack(stackConfig),
    // The `services` project opens no browser, so SKIP_PREVIEW=1 shortens a run of it alone.
    process.env.SKIP_PREVIEW ? undefined : servePreview(stackConfig),
  ]);
  await runManageCommand('seed');
  return async () => {
    previewServer?.close();
    await stack.stop();
  };
}
