const { getDefaultConfig } = require('expo/metro-config');

const { buildEngine } = require('./scripts/buildEngine');

// Every build reads this file first: the dev server, an export, EAS, and Xcode's and Gradle's bundling steps.
buildEngine();

module.exports = getDefaultConfig(__dirname);
