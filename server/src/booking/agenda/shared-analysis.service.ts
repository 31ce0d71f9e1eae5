import { Injectable, NotFoundException } from '@nestjs/common';
import { getAgeAndProfile } from '../../accounts/users/users.queries.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { toAnalysis } from '../../analysis/analysis.mapper.js';
import { findAnalysis, listAnalysisPage } from '../../analysis/analysis.queries.js';
import type { AnalysisRow } from '../../analysis/analysis.tables.js';
import { getSkinTraits } from '../../analysis/skin-traits.js';
import { Database } from '../../database/database.js';
import { findRoutineRow } from '../../routines/routines.queries.js';
import { RoutinesService } from '../../routines/routines.service.js';
import { findAppointment } from '../appointments/appointments.queries.js';
import { getSharing } from '../appointments/sharing.js';
import { getOwnProfessional } from '../professionals/professional-access.js';
import type { SharedAnalysis, SharedContext } from './shared-analysis.schema.js';

const MAX_EARLIER_ANALYSIS_COUNT = 11;

@Injectable()
export class SharedAnalysisService {
  constructor(
    private readonly database: Database,
    private readonly routines: RoutinesService,
  ) {}

  getSharedAnalysis(user: UserRow, appointmentId: string): SharedAnalysis {
    const professional = getOwnProfessional(this.database, user);
    const appointment = findAppointment(this.database, appointmentId);
    const isOwn = appointment?.professionalId === professional.id;
    const row = isOwn && findAnalysis(this.database, appointment.sharedAnalysisId);
    if (!row) {
      throw new NotFoundException(`The appointment ${appointmentId} shares no analysis.`, {
        errorCode: 'analysis_not_shared',
      });
    }
    const patient = getAgeAndProfile(this.database, row.userId);
    const traits = getSkinTraits(this.database, row.userId, patient.profile);
    const describe = (analysisRow: AnalysisRow) =>
      toAnalysis(analysisRow, { ...patient, skinType: row.skinType }, user.language);
    return {
      ...describe(row),
      skinType: traits.skinType ?? row.skinType,
      skinTypeSource: traits.skinTypeSource ?? row.skinTypeSource,
      tone: traits.tone ?? row.tone,
      toneSource: traits.toneSource ?? row.toneSource,
      context: getSharing(appointment).shareContext
        ? {
            age: patient.age,
            sensitivities: patient.profile?.sensitivities ?? [],
            routineSteps: this.listRoutineSteps(row.userId),
            analyses: [row, ...this.listEarlierAnalyses(row)].map(describe),
          }
        : null,
    };
  }

  /** Scores of another source or model version are on another scale, so they show no trend. */
  private listEarlierAnalyses({ userId, createdAt, source, modelVersion }: AnalysisRow) {
    const page = {
      after: [createdAt, 0] as [string, number],
      rowCount: MAX_EARLIER_ANALYSIS_COUNT,
    };
    return listAnalysisPage(this.database, userId, page).filter(
      (row) => row.source === source && row.modelVersion === modelVersion,
    );
  }

  private listRoutineSteps(patientId: string): SharedContext['routineSteps'] {
    if (!findRoutineRow(this.database, patientId)) return [];
    return this.routines.getRoutine(patientId).steps.flatMap((step) => {
      const { period, category, weekdays, product, ownedProduct } = step;
      const name = product?.name ?? ownedProduct?.name;
      return name ? { period, category, weekdays, name, brand: product?.brand ?? null } : [];
    });
  }
}
