import { joinLabels } from '../../booking/management/practice-cells.js';
import type { ProfessionalImportRow } from '../../booking/management/professional-row.schema.js';
import {
  createProfessionalsImporter,
  professionalsImporter,
} from '../../booking/management/professionals.import.js';
import { restoreProfessional, retireProfessional } from '../../booking/management/retirement.js';
import {
  findProfessional,
  updateProfessional,
} from '../../booking/professionals/professionals.queries.js';
import type { ProfessionalRow } from '../../booking/professionals/professionals.tables.js';
import { findCity } from '../../cities/cities.js';
import { formatAmount, formatPhone } from '../format-values.js';
import { SPECIALTY_LABELS } from '../labels.js';
import { searchProfessionals } from './lists.queries.js';
import type { RecordList } from './record-list.js';

const formatDegrees = (degrees: number) => `${degrees}`.replace('.', ',');

function toCells(professional: ProfessionalRow): Record<keyof ProfessionalImportRow, string> {
  const { city, timeZone, practicePhone, feeCents } = professional;
  return {
    phone: formatPhone(professional.phone),
    name: professional.name,
    specialty: SPECIALTY_LABELS[professional.specialty],
    registration: professional.registration,
    city,
    address_area: professional.addressArea,
    lat: formatDegrees(professional.lat),
    lng: formatDegrees(professional.lng),
    rqe: professional.rqe ?? '',
    // Left empty, the time zone follows a change of city.
    time_zone: timeZone === findCity(city)?.timeZone ? '' : timeZone,
    street_address: professional.streetAddress ?? '',
    practice_phone: practicePhone ? formatPhone(practicePhone) : '',
    fee: feeCents === null ? '' : formatAmount(feeCents),
    health_plans: joinLabels(professional.healthPlans),
    biography: professional.biography ?? '',
    focus_areas: joinLabels(professional.focusAreas),
  };
}

export const professionalsList: RecordList<ProfessionalImportRow, ProfessionalRow> = {
  name: 'professionals',
  importer: professionalsImporter,
  formImporter: createProfessionalsImporter({ replacesOwnEdits: true }),
  moneyColumns: ['fee'],
  findRecord: findProfessional,
  searchRecords: searchProfessionals,
  toSubject: (_database, { id, name }) => ({ recordId: id, label: name, professionalId: id }),
  toCells: (_database, professional) => toCells(professional),
  isRetired: ({ retiredAt }) => retiredAt !== null,
  changeKey: (database, stored, { phone }) => updateProfessional(database, stored.id, { phone }),

  setRetired(database, { phone }, isRetired) {
    if (isRetired) return retireProfessional(database, phone).cancelledCount;
    restoreProfessional(database, phone);
    return 0;
  },
};
