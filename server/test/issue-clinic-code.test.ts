import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { SAMPLE_CLINIC_PATIENT } from '../dev/seed/seed-clinic-code.js';
import { IssueClinicCodeCommand } from '../src/cli/clinic-code.command.js';
import { generateClinicCode } from '../src/clinic-codes/clinic-code.js';
import { countRows, isTextStored, PHONE } from './support/auth.js';
import { issueCode, signUpWithCode } from './support/clinic-codes.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { startTestServer, type TestServer } from './support/test-server.js';
import { getBirthDateForAge } from './support/users.js';

const EXAMPLE_PATH = fileURLToPath(
  new URL('../../docs/examples/clinic-analysis.json', import.meta.url),
);

const { analysis } = SAMPLE_CLINIC_PATIENT;

/** Runs the command on the file at `path`, and returns the code that it prints. */
async function runCommand(server: TestServer, path: string) {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  onTestFinished(() => log.mockRestore());
  await new IssueClinicCodeCommand(server.database).run(['(11) 91234-5678', '1990-05-17', path]);
  return log.mock.lastCall?.[0].match(/^Code: (\w+)/)[1];
}

function writeAnalysisFile(text: string) {
  const path = join(createTemporaryDirectory(), 'analysis.json');
  writeFileSync(path, text);
  return path;
}

describe('issue-clinic-code', () => {
  it("prints a code that imports the manual's example", async () => {
    const server = await startTestServer();

    const response = await signUpWithCode(server, await runCommand(server, EXAMPLE_PATH));

    expect(response.body).toMatchObject({
      user: { phone: PHONE, birthDate: '1990-05-17' },
      analysis: { skinType: 'oily', severities: { acne: 52 } },
    });
  });

  it('reads a file with a byte order mark', async () => {
    const path = writeAnalysisFile(`\uFEFF${JSON.stringify(analysis)}`);

    expect(await runCommand(await startTestServer(), path)).toHaveLength(8);
  });

  it.each([
    ['is not valid JSON', '{"skinType":'],
    ['exceeds the limit of 102400 bytes', ' '.repeat(200_000)],
  ])('rejects a file that %s', async (message, text) => {
    const server = await startTestServer();

    await expect(runCommand(server, writeAnalysisFile(text))).rejects.toThrow(message);
  });

  it.each([
    ['at phone', { phone: '1234' }],
    ['at birthDate', { birthDate: '17/05/1990' }],
    ['the minimum age is 13', { birthDate: getBirthDateForAge(12) }],
    ['at analysis.tone', { analysis: { ...analysis, tone: 7 } }],
    ['at analysis.skinType', { analysis: { ...analysis, skinType: undefined } }],
    ['"oilyness"', { analysis: { ...analysis, oilyness: 20 } }],
    ['concerns[0].key', { analysis: { ...analysis, concerns: [{ key: 'scars', severity: 5 }] } }],
    [
      'each key at most once',
      { analysis: { ...analysis, concerns: [...analysis.concerns, ...analysis.concerns] } },
    ],
  ])('issues nothing and reports %s', async (message, patient) => {
    const server = await startTestServer();

    expect(() => issueCode(server, patient)).toThrow(message);
    expect(countRows(server, 'clinic_codes')).toBe(0);
  });

  it('stores the code only as a hash', async () => {
    const server = await startTestServer();

    expect(isTextStored(server, issueCode(server))).toBe(false);
  });

  it('generates codes without look-alike characters', () => {
    const codes = Array.from({ length: 1000 }, generateClinicCode);

    expect(codes.join('')).toMatch(/^[^0O1IL]{8000}$/);
  });
});
