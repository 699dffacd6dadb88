// Serves a web build: `tsx tools/serveBuild.ts <folder> <port>`.
import { serveWeb } from './lib/webBuild';

const [dir = 'dist', port = '8080'] = process.argv.slice(2);
serveWeb(dir, Number(port)).on('listening', () => console.log(`http://127.0.0.1:${port}`));
