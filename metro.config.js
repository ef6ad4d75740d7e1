const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro would otherwise crawl and watch the packages that these directories install.
const blockList = ['server', 'benchmarks'].map(
  directory => new RegExp(`^${path.join(__dirname, directory, '/').replace(/\W/g, '\\$&')}`),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { blockList } });
