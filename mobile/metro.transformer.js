// Expo's transformer, which compiles a module once for both phones where the platform cannot change it.
// That takes a third off an export for iOS and Android, and gives the same code.
const expo = require(require('expo/metro-config').unstable_transformerPath);

/** All that babel-preset-expo compiles differently for iOS and for Android. */
const NAMES_THE_PLATFORM = /\bPlatform\s*[.[]|EXPO_OS|use dom/;

/** The last result for each file. Metro always sends a file to the same worker. */
const compiled = new Map();

async function transform(config, projectRoot, filename, data, options) {
  const compile = () => expo.transform(config, projectRoot, filename, data, options);
  const { platform, ...otherOptions } = options;
  const source = data.toString();
  const isForPhone = platform === 'ios' || platform === 'android';
  if (!isForPhone || options.type === 'asset' || NAMES_THE_PLATFORM.test(source)) return compile();

  const input = JSON.stringify(otherOptions) + source;
  if (compiled.get(filename)?.input !== input) compiled.set(filename, { input, result: compile() });
  // Metro changes the result that it is given.
  return structuredClone(await compiled.get(filename).result);
}

module.exports = { ...expo, transform };
