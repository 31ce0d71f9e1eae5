export const APPOINTMENT_STATUSES = [
  'awaiting_guardian',
  'pending',
  'confirmed',
  'declined',
  'cancelled',
  'completed',
  'no_show',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export type Party = 'patient' | 'professional';

type TransitionError =
  'professional_only' | 'invalid_transition' | 'visit_not_started' | 'visit_started';

const NEXT_STATUSES: Record<AppointmentStatus, AppointmentStatus[]> = {
  awaiting_guardian: ['cancelled'],
  pending: ['confirmed', 'declined', 'cancelled'],
  confirmed: ['cancelled', 'completed', 'no_show'],
  declined: [],
  cancelled: [],
  completed: [],
  no_show: [],
};

export function isFinalStatus(status: AppointmentStatus): boolean {
  return NEXT_STATUSES[status].length === 0;
}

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
  const recordsAttendance = to === 'completed' || to === 'no_show';
  if (recordsAttendance === hasStarted) return undefined;
  return hasStarted ? 'visit_started' : 'visit_not_started';
}
