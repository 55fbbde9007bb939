import { execFileSync } from 'node:child_process';
import path from 'node:path';
import express from 'express';
import { LOOPBACK_HOST } from '../environment';

// Serves a production export of the dev entry to the browser tests, screenshots and benchmark.

const devDirectory = path.resolve(__dirname, '..');
const port = Number(process.argv[2]);

execFileSync('expo', ['export', '--platform', 'web'], {
  cwd: devDirectory,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
express()
  .use(express.static(path.join(devDirectory, 'dist')))
  .listen(port, LOOPBACK_HOST);
