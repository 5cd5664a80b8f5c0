// Starts the share server for development. Usage: npm run dev:server [-- --localhost]
import { spawn } from 'node:child_process';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

const server = spawn('poetry', ['--quiet', 'run', 'python', 'scripts/run_dev_server.py', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
});

server.on('error', (error) => {
    console.error(`Share server not started: install Poetry 2.2 or later, then run \`npm run install:server\` (${error.message}).`);
    process.exitCode = 1;
});

server.on('exit', (exitCode) => {
    process.exitCode = server.killed ? 0 : (exitCode ?? 1);
});

// Ctrl+C already reaches the server, and uvicorn skips its graceful shutdown on a second SIGINT, so forward SIGTERM.
process.on('SIGINT', () => server.kill('SIGTERM'));
process.on('SIGTERM', () => server.kill('SIGTERM'));
