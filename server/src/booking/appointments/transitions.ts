export const APPOINTMENT_STATUSES = [
  'pending',
  'confirmed',
  'declined',
  'cancelled',
  'completed',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export type Party = 'patient' | 'professional';

type TransitionError = 'professional_only' | 'invalid_transition' | 'visit_not_started';

const NEXT_STATUSES: Record<AppointmentStatus, AppointmentStatus[]> = {
  pending: ['confirmed', 'declined', 'cancelled'],
  confirmed: ['cancelled', 'completed'],
  declined: [],
  cancelled: [],
  completed: [],
};

interface Transition {
  from: AppointmentStatus;
  to: AppointmentStatus;
  party: Party;
  hasStarted: boolean;
}

/** Returns why the transition is rejected, or `undefined` when it is allowed. */
export function findTransitionError(transition: Transition): TransitionError | undefined {
  const { from, to, party, hasStarted } = transition;
  if (party === 'patient' && to !== 'cancelled') return 'professional_only';
  if (!NEXT_STATUSES[from].includes(to)) return 'invalid_transition';
  if (to === 'completed' && !hasStarted) return 'visit_not_started';
  return undefined;
}
