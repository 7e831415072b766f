const { getDefaultConfig } = require('expo/metro-config');

// Metro is the first step of a release build, so a missing address fails here, not at launch.
if (process.env.NODE_ENV === 'production') {
  require('./src/config/apiUrl.ts').parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
}

module.exports = getDefaultConfig(__dirname);
