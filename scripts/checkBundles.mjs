// Fails if an exported phone bundle contains development, test or browser modules.
import { readdirSync, readFileSync } from 'node:fs';

const FORBIDDEN_SOURCE = /^\/(dev|test|__tests__)\/|\/node_modules\/(react-native-web|sql\.js)\//;

for (const platform of ['ios', 'android']) {
  const directory = `build/phone/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8'));
  if (!sources.includes('/App.js')) {
    throw new Error(`The ${platform} source map does not list /App.js; its path format changed.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev or test`);
}
