const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CLEAR_OLD_LINK_SOURCE = `\
    // A restored activity, or one launched from the recent apps, still has the link that first opened it.
    val isFromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.data = null`;

const KEEP_NEW_INTENT_SOURCE = `\
  // React Native drops an intent that arrives before JavaScript has loaded, and later reads getIntent().
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/** Each inserts `newSrc` at `offset` lines after the line that matches `anchor`. */
const INSERTIONS = [
  {
    tag: 'import-intent',
    anchor: /^import android\.os\.Bundle$/,
    offset: 0,
    newSrc: 'import android.content.Intent',
  },
  {
    tag: 'clear-old-link',
    anchor: /override fun onCreate\(/,
    offset: 1,
    newSrc: CLEAR_OLD_LINK_SOURCE,
  },
  {
    tag: 'keep-new-intent',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: KEEP_NEW_INTENT_SOURCE,
  },
];

/**
 * Makes `Linking.getInitialURL` return the link that was just tapped. When Android has killed the
 * process but kept the task, it recreates the activity with its old intent and sends the new one
 * separately, so a widget tap would be lost or an old link replayed.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withCurrentIntent = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = INSERTIONS.reduce(
      (src, insertion) =>
        CodeGenerator.mergeContents({ src, comment: '//', ...insertion }).contents,
      modConfig.modResults.contents,
    );
    return modConfig;
  });

module.exports = withCurrentIntent;
