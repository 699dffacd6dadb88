// `npm run test:browser`: builds the production app against the local content host, then runs Playwright.
import { obtainBrowser } from './lib/browser';
import { run } from './lib/run';
import { hostUrl, testBuild } from './lib/testPorts';
import { buildWeb } from './lib/webBuild';

obtainBrowser();
buildWeb(testBuild, { CONTENT_HOST: hostUrl });
run('playwright', ['test', ...process.argv.slice(2)]);
