const { omit } = require('es-toolkit');

const { expo } = require('../app.json');

// Native builds come from the root project, so its icons and config plugins do not apply.
module.exports = {
  ...omit(expo, ['icon', 'plugins']),
  android: omit(expo.android, ['adaptiveIcon']),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
