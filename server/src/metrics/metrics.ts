import { Counter, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 20];

/** The application's Prometheus metrics. No label may hold a value that a user chose. */
export class Metrics {
  readonly registry = new Registry();
  private readonly registers = [this.registry];

  readonly requestDuration = new Histogram({
    name: 'vico_http_request_duration_seconds',
    help: 'Time from the request headers to the end of the response.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: this.registers,
  });

  readonly requestErrors = new Counter({
    name: 'vico_http_errors_total',
    help: 'Error responses.',
    labelNames: ['error_code'],
    registers: this.registers,
  });

  readonly modelResults = new Counter({
    name: 'vico_skin_model_results_total',
    help: 'Photos by result, with the reason of a retake or a decoding failure.',
    labelNames: ['status', 'reason'],
    registers: this.registers,
  });

  readonly smsMessages = new Counter({
    name: 'vico_sms_messages_total',
    help: 'Calls to the SMS gateway.',
    labelNames: ['result'],
    registers: this.registers,
  });

  readonly jobFailures = new Counter({
    name: 'vico_job_failures_total',
    help: 'Runs of a background job that threw.',
    labelNames: ['name'],
    registers: this.registers,
  });

  /** Adds a gauge that calls `getValue` on every scrape. */
  addGauge(name: string, help: string, getValue: () => number | Promise<number>): void {
    new Gauge({
      name,
      help,
      registers: this.registers,
      async collect() {
        this.set(await getValue());
      },
    });
  }
}
