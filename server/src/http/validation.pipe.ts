import { BadRequestException, Injectable, StandardSchemaValidationPipe } from '@nestjs/common';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Validates `@Body({ schema })`, `@Query({ schema })` and `@Param(name, { schema })`. */
@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) => {
        const messages = this.formatIssueMessages(issues.slice(0, MAX_REPORTED_ISSUE_COUNT));
        return new BadRequestException(messages.join('; '), { errorCode: 'invalid_request' });
      },
    });
  }
}
