const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// A development build has no bundle to load until its launcher has chosen one.
const PRELOAD_SOURCE = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif`;

/**
 * Starts JavaScript at launch instead of with the first scene. A call push launches the app without
 * a scene, and the call can be answered on the lock screen.
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'background-launch',
      src: delegateConfig.modResults.contents,
      newSrc: PRELOAD_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};
