import { Get, Post } from '@nestjs/common';
import {
  ClinicDeskService,
  type ClinicStaff,
} from '../../operations/clinic-codes/clinic-desk.service.js';
import type { PageResult } from '../http/page-result.js';
import { EMPTY_FORM, parseForm, Posted, type PostedForm } from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { CurrentClinicStaff } from './clinic-staff.decorator.js';
import { CodeFormsService } from './code-forms.service.js';
import { NewCodePage } from './new-code.page.js';
import { patientSchema, toClinicPatient } from './patient.schema.js';

@StaffController('codes/new', 'clinic')
export class NewCodeController {
  constructor(
    private readonly desk: ClinicDeskService,
    private readonly forms: CodeFormsService,
  ) {}

  @Get()
  showForm(): PageResult {
    return <NewCodePage state={EMPTY_FORM} />;
  }

  @Post()
  async issueCode(
    @CurrentClinicStaff() staff: ClinicStaff,
    @Posted() { values, submission }: PostedForm,
  ): Promise<PageResult> {
    const { data, errors } = parseForm(patientSchema, values);
    const countryErrors = data && this.forms.findCountryErrors(data.phone);
    if (!data || countryErrors)
      return <NewCodePage state={{ values, errors: { ...errors, ...countryErrors } }} />;

    return this.forms.issueAndSend(submission, () => {
      // Also stops the duplicate of someone who types a patient again after a lost response.
      const [openCode] = this.desk.listOpenCodes(staff, data.phone);
      if (openCode && openCode.id !== values.replacedCodeId) {
        return <NewCodePage state={{ values, errors: {} }} openCode={openCode} />;
      }
      return this.desk.issueCode(staff, toClinicPatient(data));
    });
  }
}
