import type { Appointment } from '@/api/appointments';
import type { OwnProfessional } from '@/api/professionalArea';
import type { Professional, Slot } from '@/api/professionals';
import { RootStack } from '@/navigation/RootStack';
import { MyAppointmentsScreen } from './appointments/MyAppointmentsScreen';
import { WriteReviewScreen } from './appointments/WriteReviewScreen';
import { ProfessionalDetailScreen } from './detail/ProfessionalDetailScreen';
import { BookingScreen } from './form/BookingScreen';
import { AddSlotsScreen } from './professional-area/AddSlotsScreen';
import { ProfessionalAreaScreen } from './professional-area/ProfessionalAreaScreen';

/** The params hold the previous screen's records, so that a screen renders before its request. */
export type BookingRoutes = {
  ProfessionalDetail: { professional: Professional; distanceKm?: number };
  Booking: { professional: Professional; slot: Slot };
  MyAppointments: undefined;
  WriteReview: { appointment: Appointment };
  ProfessionalArea: { tab?: 'tasks' | 'agenda'; date?: string } | undefined;
  AddSlots: { professional: OwnProfessional; date?: string };
};

export const bookingScreens = (
  <>
    <RootStack.Screen name="ProfessionalDetail" component={ProfessionalDetailScreen} />
    <RootStack.Screen name="Booking" component={BookingScreen} />
    <RootStack.Screen name="MyAppointments" component={MyAppointmentsScreen} />
    <RootStack.Screen name="WriteReview" component={WriteReviewScreen} />
    <RootStack.Screen name="ProfessionalArea" component={ProfessionalAreaScreen} />
    <RootStack.Screen name="AddSlots" component={AddSlotsScreen} />
  </>
);
