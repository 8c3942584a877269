// Checks what can be known about the iOS and Android builds without their SDKs.
import { checkAutolinking } from './phone/autolinking';
import { checkBundle } from './phone/bundle';
import { checkBytecode, IS_COMPILER_AVAILABLE } from './phone/hermes';
import { checkNativeConfig } from './phone/nativeConfig';
import { checkPrebuild } from './phone/prebuild';

async function main(): Promise<void> {
  await checkNativeConfig();
  console.log('Permissions and entitlements are as expected.');
  await checkPrebuild();
  console.log('The config plugins generate both native projects.');
  await checkAutolinking();
  console.log('Each native module is linked once.');
  for (const platform of ['ios', 'android']) {
    const bundlePath = await checkBundle(platform);
    console.log(`The ${platform} bundle has no module for development or the web.`);
    if (IS_COMPILER_AVAILABLE) {
      await checkBytecode(bundlePath);
      console.log('It compiles to Hermes bytecode and reads only reviewed globals.');
    } else {
      console.log('It was not compiled: Hermes has no compiler for this computer.');
    }
  }
}

void main();
