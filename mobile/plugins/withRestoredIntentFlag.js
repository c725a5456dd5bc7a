const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const FLAG_STATEMENT =
  '    if (savedInstanceState != null) intent.addFlags(android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY)';

/**
 * Flags the intent of a restored activity as launched from history, so that `modules/launch-link`
 * ignores it. Only MainActivity can detect a restore, because it passes null to `super.onCreate`.
 */
module.exports = function withRestoredIntentFlag(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: FLAG_STATEMENT,
      tag: 'haru-restored-intent-flag',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return activityConfig;
  });
};
