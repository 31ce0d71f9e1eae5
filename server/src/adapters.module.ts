import {
  type DynamicModule,
  Module,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { SkinModel } from './skin-model/skin-model.js';
import { SmsSender } from './sms/sms-sender.js';

/** The implementations that an entry point chooses. */
export interface Adapters {
  smsSender: SmsSender;
  skinModel: SkinModel;
}

@Module({})
export class AdaptersModule implements OnModuleInit, OnApplicationShutdown {
  constructor(private readonly skinModel: SkinModel) {}

  static register({ smsSender, skinModel }: Adapters): DynamicModule {
    return {
      module: AdaptersModule,
      global: true,
      providers: [
        { provide: SmsSender, useValue: smsSender },
        { provide: SkinModel, useValue: skinModel },
      ],
      exports: [SmsSender, SkinModel],
    };
  }

  onModuleInit(): Promise<void> {
    return this.skinModel.start();
  }

  onApplicationShutdown(): Promise<void> {
    return this.skinModel.stop();
  }
}
