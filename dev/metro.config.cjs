const path = require('node:path');

const config = require('../metro.base.cjs')(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
