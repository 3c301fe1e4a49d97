const { getDefaultConfig } = require('expo/metro-config');

module.exports = function buildMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Without inline requires, every screen and the city list are evaluated before the first frame.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
