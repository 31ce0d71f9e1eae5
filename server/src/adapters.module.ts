import {
  type DynamicModule,
  Module,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { MeasuredSkinModel } from './metrics/measured-skin-model.js';
import { Metrics } from './metrics/metrics.js';
import { SkinModel } from './skin-model/skin-model.js';
import { MeasuredSmsSender } from './sms/measured-sms-sender.js';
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
        {
          provide: SmsSender,
          inject: [Metrics],
          useFactory: (metrics: Metrics) => new MeasuredSmsSender(smsSender, metrics),
        },
        {
          provide: SkinModel,
          inject: [Metrics],
          useFactory: (metrics: Metrics) => new MeasuredSkinModel(skinModel, metrics),
        },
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
