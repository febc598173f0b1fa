const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RESET_INTENT = `
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent = android.content.Intent(this, MainActivity::class.java)
    }`;

/**
 * Android recreates an activity with the intent that first launched it. expo-sharing and
 * expo-linking would deliver that share again, even for a document that has since been deleted.
 */
module.exports = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: RESET_INTENT,
      tag: 'faldone-consumed-launch-intent',
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      comment: '    //',
    }).contents;
    return activityConfig;
  });
