import { TraceEraser } from './trace-eraser.js';

const TIMEOUT_MS = 10 * 60_000;

const [databasePath] = process.argv.slice(2) as [string];
const eraser = new TraceEraser(databasePath, TIMEOUT_MS);
try {
  await eraser.eraseTraces();
} finally {
  eraser.close();
}
