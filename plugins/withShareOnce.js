const { withMainActivity } = require('expo/config-plugins');

const FORGET_OLD_SHARE = `    val isReopened = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isReopened && intent.action?.startsWith(android.content.Intent.ACTION_SEND) == true) {
      intent.action = android.content.Intent.ACTION_MAIN
    }
`;
// expo-sharing reads the intent inside this call.
const CREATE_LINE = '    super.onCreate(null)';

/** Android reopens an activity with the intent that first started it, which would add a share's files again. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const source = mod.modResults.contents.replace(FORGET_OLD_SHARE, '');
    if (!source.includes(CREATE_LINE))
      throw new Error('MainActivity.kt has changed shape, so an old share would be delivered again.');
    mod.modResults.contents = source.replace(CREATE_LINE, FORGET_OLD_SHARE + CREATE_LINE);
    return mod;
  });
