import {
  type ArgumentMetadata,
  BadRequestException,
  Injectable,
  StandardSchemaValidationPipe,
} from '@nestjs/common';

const MAX_REPORTED_ISSUE_COUNT = 10;

function createValidationException(message: string): BadRequestException {
  return new BadRequestException(message, { errorCode: 'invalid_request' });
}

/** Validates `@Body({ schema })`, `@Query({ schema })` and `@Param(name, { schema })`. */
@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) => {
        const messages = this.formatIssueMessages(issues.slice(0, MAX_REPORTED_ISSUE_COUNT));
        return createValidationException(messages.join('; '));
      },
    });
  }

  /** The issues of a single parameter have no path, so its name is added to the message. */
  override async transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    try {
      return await super.transform(value, metadata);
    } catch (error) {
      if (!metadata.data || !(error instanceof BadRequestException)) throw error;
      throw createValidationException(`${metadata.data}: ${error.message}`);
    }
  }
}
