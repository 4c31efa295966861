const { createHash } = require('node:crypto');
const path = require('node:path');

const babelJest = require('babel-jest');

/** Besides the file and the options, these determine Babel's output. */
const TOOLCHAIN = [
  require('../../../babel.config'),
  ...['babel-jest', 'babel-preset-expo', 'react-native-worklets'].map(
    (name) => require(`${name}/package.json`).version
  ),
];

/**
 * babel-jest, with cache keys for packages that leave out the checkout's path and the Jest
 * config. Compiling React Native takes most of a cold run, and is then done once a machine.
 */
function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);

  function getCacheKey(sourceText, sourcePath, options) {
    const relativePath = path.relative(options.config.rootDir, sourcePath);
    if (!relativePath.startsWith('node_modules')) {
      return transformer.getCacheKey(sourceText, sourcePath, options);
    }
    return createHash('sha1')
      .update(JSON.stringify([TOOLCHAIN, babelOptions, relativePath, options.instrument]))
      .update(sourceText)
      .digest('hex');
  }

  return { canInstrument: true, getCacheKey, process: transformer.process };
}

module.exports = { createTransformer };
