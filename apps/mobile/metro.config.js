module.exports = require('./config/build-metro-config.cjs')(__dirname);
