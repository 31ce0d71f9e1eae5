import { getGuardianMode } from './account-status.js';
import type { GuardianRow } from './guardians.tables.js';

/** The supervision in force for one account. Derived on every request, as birthdays change it. */
export interface Controls {
  /** The linked guardian's account. */
  guardianUserId: string | null;
  /** Whether the guardian approves bookings and sharing, and holds the minor's data rights. */
  needsApproval: boolean;
  areStoreLinksAllowed: boolean;
  dailyLimitMinutes: number | null;
  isAnalysisAllowed: boolean;
}

const NO_CONTROLS: Controls = {
  guardianUserId: null,
  needsApproval: false,
  areStoreLinksAllowed: true,
  dailyLimitMinutes: null,
  isAnalysisAllowed: true,
};

export function getControls(age: number, guardian: GuardianRow | null): Controls {
  const mode = getGuardianMode(age);
  if (mode === null) return NO_CONTROLS;
  const needsApproval = mode === 'supervision';
  const link = guardian?.guardianUserId ? guardian : undefined;
  return {
    guardianUserId: link?.guardianUserId ?? null,
    needsApproval,
    areStoreLinksAllowed: link?.areStoreLinksAllowed ?? !needsApproval,
    dailyLimitMinutes: link?.dailyLimitMinutes ?? null,
    isAnalysisAllowed: !needsApproval || (link?.isAnalysisAllowed ?? true),
  };
}
