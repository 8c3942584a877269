// Checks what can be known about the iOS and Android builds without their SDKs.
import { checkAutolinking } from './phone/autolinking';
import { checkBundle } from './phone/bundle';
import { checkNativeConfig } from './phone/nativeConfig';

async function main(): Promise<void> {
  await checkNativeConfig();
  console.log('Permissions and entitlements are as expected.');
  await checkAutolinking();
  console.log('Each native module is linked once.');
  for (const platform of ['ios', 'android']) {
    const moduleCount = await checkBundle(platform);
    console.log(
      `The ${platform} bundle has ${moduleCount} modules, none for development or the web.`,
    );
  }
}

void main();
