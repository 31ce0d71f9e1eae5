import { CommandFactory } from 'nest-commander';
import { loadConfig } from '../config/config.js';
import { CliModule } from './cli.module.js';

await CommandFactory.run(CliModule.register(loadConfig(process.env)), {
  cliName: 'vico',
  logger: ['fatal', 'error'],
  serviceErrorHandler: (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
});
