const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

/** These already load with their screen. A `require` inlined at every element would only add size and work. */
const LOADED_BY_SCREEN = ['app', 'components', 'hooks'];

function filesIn(folder) {
  const root = path.join(__dirname, folder);
  return readdirSync(root, { recursive: true }).map((file) => path.join(root, file));
}

// Any other module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: {
      blockList: Object.fromEntries(LOADED_BY_SCREEN.flatMap(filesIn).map((file) => [file, true])),
    },
  },
});

module.exports = config;
