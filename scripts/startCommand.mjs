/** Expo's arguments and settings for `npm start`. */
export const startCommand = ({ port, phone }) => ({
  args: ['start', '--web', '--port', port, phone ? '--lan' : '--localhost'],
  // Expo Go on an iPhone opens only a project whose server names the same account, and offline it names none.
  env: { BROWSER: 'none', EXPO_OFFLINE: phone ? '0' : '1' },
});
