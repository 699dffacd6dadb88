// Where the browser tests run the app and its content host. TEST_PORT moves both.
export const appPort = Number(process.env.TEST_PORT ?? 8790);
export const hostPort = appPort + 1;
export const appUrl = `http://127.0.0.1:${appPort}`;
export const hostUrl = `http://127.0.0.1:${hostPort}`;
export const testBuild = 'build/web';
