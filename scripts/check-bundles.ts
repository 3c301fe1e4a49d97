import { globSync, readFileSync, statSync } from 'node:fs';

const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|test)\/|\.test\.|fake/;

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(`apps/mobile/dist/_expo/static/js/${platform}/*.hbc`);
  if (!bundlePath) {
    throw new Error(`platform ${platform} has no Hermes bundle in apps/mobile/dist`);
  }
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources.filter(
    (path) => !path.includes('node_modules/') && DEVELOPMENT_SOURCE_PATTERN.test(path),
  );
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sizeMegabytes} MB, ${sources.length} modules, none from dev/ or test/`,
  );
}
