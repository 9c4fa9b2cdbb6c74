// Plugins and platform sections configure native builds, which this project never makes.
const { plugins, ios, android, icon, ...rootConfig } = require('../app.config');

module.exports = { ...rootConfig, platforms: [...rootConfig.platforms, 'web'] };
