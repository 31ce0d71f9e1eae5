import type { Appointment, AppointmentPeriod } from '@/api/appointments';
import type { OwnProfessional, ProfessionalAppointment } from '@/api/professionalArea';
import type { Professional, Slot } from '@/api/professionals';
import { RootStack } from '@/navigation/RootStack';
import { ProfessionalAreaScreen } from './agenda/ProfessionalAreaScreen';
import { MyAppointmentsScreen } from './appointments/MyAppointmentsScreen';
import { RescheduleScreen } from './appointments/RescheduleScreen';
import { WriteReviewScreen } from './appointments/WriteReviewScreen';
import { AddSlotsScreen } from './availability/AddSlotsScreen';
import { BlockDaysScreen } from './availability/BlockDaysScreen';
import { ProfessionalDetailScreen } from './detail/ProfessionalDetailScreen';
import { BookingScreen } from './form/BookingScreen';
import type { Distance } from './formatDistance';
import { EditPracticeScreen } from './practice/EditPracticeScreen';
import { ProfessionalAppointmentScreen } from './tasks/ProfessionalAppointmentScreen';
import { ProfessionalTasksScreen } from './tasks/ProfessionalTasksScreen';

/** The params hold the previous screen's records, so that a screen renders before its request. */
export type BookingRoutes = {
  ProfessionalDetail: { professional: Professional; distance?: Distance };
  Booking: { professional: Professional; slot: Slot };
  MyAppointments: { period?: AppointmentPeriod } | undefined;
  Reschedule: { appointment: Appointment; professional: Professional };
  WriteReview: { appointment: Appointment };
  ProfessionalArea: { view?: 'day' | 'week'; date?: string } | undefined;
  ProfessionalTasks: undefined;
  ProfessionalAppointment: { appointment: ProfessionalAppointment };
  AddSlots: { professional: OwnProfessional; date: string };
  BlockDays: { professional: OwnProfessional; date: string };
  EditPractice: { professional: OwnProfessional };
};

/** ProfessionalArea is first, since a professional without a profile starts there. */
export const bookingScreens = (
  <>
    <RootStack.Screen name="ProfessionalArea" component={ProfessionalAreaScreen} />
    <RootStack.Screen name="ProfessionalDetail" component={ProfessionalDetailScreen} />
    <RootStack.Screen name="Booking" component={BookingScreen} />
    <RootStack.Screen name="MyAppointments" component={MyAppointmentsScreen} />
    <RootStack.Screen name="Reschedule" component={RescheduleScreen} />
    <RootStack.Screen name="WriteReview" component={WriteReviewScreen} />
    <RootStack.Screen name="ProfessionalTasks" component={ProfessionalTasksScreen} />
    <RootStack.Screen name="ProfessionalAppointment" component={ProfessionalAppointmentScreen} />
    <RootStack.Screen name="AddSlots" component={AddSlotsScreen} />
    <RootStack.Screen name="BlockDays" component={BlockDaysScreen} />
    <RootStack.Screen name="EditPractice" component={EditPracticeScreen} />
  </>
);
