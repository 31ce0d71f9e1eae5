import { loadConfig } from '../src/config/config.js';
import { createApp, startServer } from '../src/create-app.js';
import { createDatabase } from '../src/database/database-file.js';
import { createSkinModel } from '../src/skin-model/create-skin-model.js';
import { addDevRoutes } from './dev-routes.js';
import { FakeSkinModel, readFakeResultHeader } from './fake-skin-model.js';
import { FakeSmsSender } from './fake-sms-sender.js';
import { seedDatabase } from './seed/seed-database.js';

// The separate default file keeps test logins out of the production entry's database.
const config = loadConfig({ DATABASE_PATH: 'data/dev.sqlite', ...process.env });
createDatabase(config.DATABASE_PATH);
const smsSender = new FakeSmsSender(({ to, text }) => console.log(`SMS to ${to}: ${text}`));
const realSkinModel = createSkinModel({
  workerCount: config.SKIN_MODEL_WORKER_COUNT,
  queueLimit: config.SKIN_MODEL_QUEUE_LIMIT,
});

const app = await createApp(config, { smsSender, skinModel: new FakeSkinModel(realSkinModel) });
// The browser preview runs on Metro's origin. The phone app needs no CORS.
app.enableCors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  exposedHeaders: ['Retry-After', 'WWW-Authenticate'],
});
app.use(readFakeResultHeader);
addDevRoutes(app, smsSender);
app.enableShutdownHooks();

await app.init();
await seedDatabase(app);
await startServer(app, config.PORT);
console.log(`Viço dev API listening on http://localhost:${config.PORT}`);
