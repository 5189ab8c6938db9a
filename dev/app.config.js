const { expo } = require('../app.json');

// Asset paths are relative to the project directory, which is dev/ here.
const releaseConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...releaseConfig, platforms: [...expo.platforms, 'web'] };
