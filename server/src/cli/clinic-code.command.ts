import { readFileSync, statSync } from 'node:fs';
import { Command, CommandRunner } from 'nest-commander';
import { parseTypedDate } from '../common/dates/parse-typed-date.js';
import { Database } from '../database/database.js';
import { JSON_BODY_LIMIT_BYTES } from '../http/limits.js';
import { COMMAND_ACTOR_ID } from '../operations/audit/audit.js';
import { issueAuditedCode } from '../operations/clinic-codes/issue-audited-code.js';
import { resolveArgumentPath } from './resolve-argument-path.js';

function readAnalysisFile(path: string): unknown {
  if (statSync(path).size > JSON_BODY_LIMIT_BYTES) {
    throw new Error(`${path} exceeds the limit of ${JSON_BODY_LIMIT_BYTES} bytes.`);
  }
  // TextDecoder drops the byte order mark that Windows editors write.
  const text = new TextDecoder().decode(readFileSync(path));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${path} is not valid JSON. ${String(error)}`, { cause: error });
  }
}

@Command({
  name: 'issue-clinic-code',
  arguments: '<phone> <birth-date> <file>',
  description: "Issue a single-use code that imports a clinic's analysis",
  argsDescription: {
    phone: "the patient's mobile number",
    'birth-date': "the patient's birth date, as DD/MM/YYYY or YYYY-MM-DD",
    file: 'a JSON file with skinType, tone, texture, oiliness and concerns',
  },
})
export class IssueClinicCodeCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run([phone, dateText, file]: [string, string, string]): Promise<void> {
    const analysis = readAnalysisFile(resolveArgumentPath(file));
    const patient = { phone, birthDate: parseTypedDate(dateText) ?? dateText, analysis };
    const { code, expiresAt } = issueAuditedCode(this.database, patient, COMMAND_ACTOR_ID);
    console.log(`Code: ${code}\nExpires: ${expiresAt}`);
  }
}
