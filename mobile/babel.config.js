const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      {path: path.join(__dirname, '.env'), allowlist: ['SERVER_URL', 'MAPBOX_ACCESS_TOKEN'], quiet: true},
    ],
  ],
};
