const { withMainActivity } = require('expo/config-plugins');

const CREATE = '  override fun onCreate(savedInstanceState: Bundle?) {\n';

const KEEPING_INTENT_CURRENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

${CREATE}    if (savedInstanceState != null) intent.removeExtra("shortcut_data")
`;

/**
 * modules/phone-state reads the quick action from the activity's intent. When Android restores a
 * killed app, that intent is the one of its first launch, and a new action arrives before
 * JavaScript listens. So the old action is dropped, and the new one is kept.
 */
module.exports = function withCurrentShortcut(config) {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(KEEPING_INTENT_CURRENT)) return mod;
    if (!contents.includes(CREATE) || contents.includes('onNewIntent')) {
      throw new Error(
        'MainActivity is not as the template has it. Delete android/ and build again.',
      );
    }
    mod.modResults.contents = contents.replace(CREATE, KEEPING_INTENT_CURRENT);
    return mod;
  });
};
