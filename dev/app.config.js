const { expo } = require('../app.json');

// Asset and plugin paths are relative to the project directory, which is dev/ here.
const releaseConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...releaseConfig, platforms: [...expo.platforms, 'web'] };
