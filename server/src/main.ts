import { Logger } from '@nestjs/common';
import { loadConfig, parseEnvironment } from './config/config.js';
import { createApp, startServer } from './create-app.js';
import { createSkinModel } from './skin-model/create-skin-model.js';
import { GatewaySmsSender, smsGatewayConfigSchema } from './sms/gateway-sms-sender.js';

const config = loadConfig(process.env);
const app = await createApp(config, {
  smsSender: new GatewaySmsSender(parseEnvironment(smsGatewayConfigSchema, process.env)),
  skinModel: createSkinModel({
    workerCount: config.SKIN_MODEL_WORKER_COUNT,
    queueLimit: config.SKIN_MODEL_QUEUE_LIMIT,
  }),
});
app.enableShutdownHooks();
await startServer(app, config.PORT, config.HOST);
new Logger('Main').log(`Viço API listening on ${await app.getUrl()}`);
