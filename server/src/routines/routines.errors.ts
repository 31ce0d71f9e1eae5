import { NotFoundException, UnprocessableEntityException } from '@nestjs/common';
import { isSameStep, type StepKey } from './rules/routine-plan.js';

/** Throws `step_not_found` unless `steps` has the step `key`. */
export function getStep<Step extends StepKey>(steps: readonly Step[], key: StepKey): Step {
  const step = steps.find((candidate) => isSameStep(candidate, key));
  if (step) return step;
  throw new NotFoundException(`The routine has no such ${key.period} ${key.category} step.`, {
    errorCode: 'step_not_found',
  });
}

export function createProductNotInRoutineException(): NotFoundException {
  return new NotFoundException('The routine has no such step with productId.', {
    errorCode: 'step_not_found',
  });
}

export function createNotEligibleException(reason: string): UnprocessableEntityException {
  return new UnprocessableEntityException(`productId does not fit this step: ${reason}.`, {
    errorCode: 'product_not_eligible',
  });
}
