import { z } from 'zod';
import { normalizePhone } from '../../accounts/users/phone.js';
import { findCity } from '../../cities/cities.js';
import type { City } from '../../cities/cities.schema.js';
import { UFS } from '../../cities/states.js';
import {
  addProblem,
  applyParser,
  type CellResult,
  createChoiceCell,
  createTextCell,
  defineChoices,
  rejectCell,
} from '../../csv/cell-schemas.js';
import { isPhysician, type Specialty } from '../professionals/specialties.js';
import { practiceCellsSchema } from './practice-cells.js';

/** About 165 km. It admits the largest municipalities, and rejects a missing sign or swapped columns. */
const MAX_OFFSET_FROM_CITY_DEGREES = 1.5;

const SPECIALTY_ALIASES: Record<Specialty, string[]> = {
  dermatology: ['dermatologia', 'dermatologista', 'dermatologist'],
  plastic_surgery: ['cirurgia plástica', 'cirurgião plástico', 'cirurgiã plástica'],
  allergy: ['alergia', 'alergia e imunologia', 'alergologia', 'alergista', 'allergist'],
  general_medicine: ['medicina geral', 'clínica geral', 'clínico geral', 'general practice'],
  aesthetics: ['estética', 'esteticista', 'biomedicina estética', 'aesthetician', 'esthetician'],
};

function parsePhone(text: string): CellResult<string> {
  const value = normalizePhone(text);
  return value
    ? { value }
    : rejectCell('invalid_phone', 'Expected a mobile number, such as (81) 99123-4567.');
}

function parseCity(text: string): CellResult<City> {
  const value = findCity(text);
  return value
    ? { value }
    : rejectCell('unknown_city', 'Expected a Brazilian city and state, such as Recife, PE.');
}

function parseDegrees(text: string): CellResult<number> {
  const number = text.replace('−', '-').replace(',', '.');
  if (/^[+-]?\d{1,2}(\.\d+)?(e[+-]?\d+)?$/i.test(number)) return { value: Number(number) };
  return rejectCell('invalid_degrees', 'Expected decimal degrees, such as -8.0539.');
}

function parseRqe(text: string): CellResult<string> {
  const value = /^(?:RQE\W*)?(\d{1,7}|\d{1,3}\.\d{3})(?:[.,]00?)?$/i.exec(text)?.[1];
  return value
    ? { value: value.replace('.', '') }
    : rejectCell('invalid_rqe', 'Expected a number, such as 12345.');
}

function parseTimeZone(text: string): CellResult<string> {
  const value = Intl.supportedValuesOf('timeZone').find(
    (name) => name.toLowerCase() === text.toLowerCase(),
  );
  return value
    ? { value }
    : rejectCell('unknown_time_zone', 'Expected an IANA time zone, such as America/Recife.');
}

/** Reads "CRM/PE 12.345", "12345-PE" and the like as "CRM-PE 12345". */
function formatCrm(text: string): string | undefined {
  const parts = text.toUpperCase().replace(/^CRM/, '').replaceAll('.', '');
  const match = /^\W*(?:([A-Z]{2})\W*([\d-]{1,10})|([\d-]{0,9}\d)\W*([A-Z]{2}))$/.exec(parts);
  const [uf, number] = [match?.[1] ?? match?.[4], match?.[2] ?? match?.[3]];
  return uf && UFS.has(uf) ? `CRM-${uf} ${number}` : undefined;
}

const degreesCell = z.string().max(30).transform(applyParser(parseDegrees));

export const professionalRowSchema = z
  .object({
    phone: z.string().max(40).transform(applyParser(parsePhone)),
    name: createTextCell(100),
    specialty: createChoiceCell(defineChoices('specialty', SPECIALTY_ALIASES)),
    registration: createTextCell(40),
    city: createTextCell(100).transform(applyParser(parseCity)),
    address_area: createTextCell(100),
    lat: degreesCell,
    lng: degreesCell,
    rqe: z.string().max(20).transform(applyParser(parseRqe)).nullish(),
    time_zone: z.string().max(60).transform(applyParser(parseTimeZone)).nullish(),
    ...practiceCellsSchema.shape,
  })
  .superRefine((row, context) => {
    for (const column of ['lat', 'lng'] as const) {
      if (Math.abs(row[column] - row.city[column]) <= MAX_OFFSET_FROM_CITY_DEGREES) continue;
      const message = `Expected a value near ${row.city[column]}, the ${column} of ${row.city.name}.`;
      const parameters = { city: row.city.name, degrees: row.city[column] };
      addProblem(context, { code: 'far_from_city', column, message, parameters });
    }
    if (isPhysician(row.specialty) && !formatCrm(row.registration)) {
      const message = 'Expected the CRM number with its state, such as CRM-PE 12345.';
      addProblem(context, { code: 'invalid_registration', column: 'registration', message });
    }
  })
  .overwrite((row) => ({
    ...row,
    registration: (isPhysician(row.specialty) && formatCrm(row.registration)) || row.registration,
  }));

export type ProfessionalImportRow = z.infer<typeof professionalRowSchema>;

export const PROFESSIONAL_COLUMN_ALIASES: Record<keyof ProfessionalImportRow, string[]> = {
  phone: ['celular', 'telefone', 'WhatsApp', 'fone'],
  name: ['nome', 'nome completo', 'profissional'],
  specialty: ['especialidade'],
  registration: ['registro', 'registro profissional', 'CRM', 'conselho'],
  city: ['cidade', 'cidade/UF', 'município'],
  address_area: ['bairro', 'região'],
  lat: ['latitude'],
  lng: ['longitude', 'lon', 'long'],
  rqe: ['registro de especialista'],
  time_zone: ['fuso horário', 'fuso'],
  street_address: ['endereço', 'endereço do consultório', 'logradouro'],
  practice_phone: ['telefone do consultório', 'telefone da clínica', 'telefone comercial'],
  fee: ['valor da consulta', 'preço da consulta', 'consulta particular'],
  health_plans: ['convênios', 'convênio', 'planos de saúde', 'planos'],
  biography: ['biografia', 'sobre', 'apresentação'],
  focus_areas: ['áreas de foco', 'áreas de atuação', 'foco'],
};
