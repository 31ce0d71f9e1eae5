import type { Appointment } from '@/api/appointments';
import type { OwnListing } from '@/api/listing';
import type { Professional, Slot } from '@/api/professionals';
import { RootStack } from '@/navigation/RootStack';
import { MyAppointmentsScreen } from './appointments/MyAppointmentsScreen';
import { WriteReviewScreen } from './appointments/WriteReviewScreen';
import { BookingScreen } from './booking/BookingScreen';
import { DoctorDetailScreen } from './detail/DoctorDetailScreen';
import { AddSlotsScreen } from './professional-area/AddSlotsScreen';
import { ProfessionalAreaScreen } from './professional-area/ProfessionalAreaScreen';

/** The params carry the records that the previous screen holds, so that each screen opens at once. */
export type DoctorsRoutes = {
  DoctorDetail: { professional: Professional; distanceKm?: number };
  Booking: { professional: Professional; slot: Slot };
  MyAppointments: undefined;
  WriteReview: { appointment: Appointment };
  ProfessionalArea: { tab?: 'tasks' | 'agenda'; date?: string } | undefined;
  AddSlots: { listing: OwnListing; date?: string };
};

export const doctorsScreens = (
  <>
    <RootStack.Screen name="DoctorDetail" component={DoctorDetailScreen} />
    <RootStack.Screen name="Booking" component={BookingScreen} />
    <RootStack.Screen name="MyAppointments" component={MyAppointmentsScreen} />
    <RootStack.Screen name="WriteReview" component={WriteReviewScreen} />
    <RootStack.Screen name="ProfessionalArea" component={ProfessionalAreaScreen} />
    <RootStack.Screen name="AddSlots" component={AddSlotsScreen} />
  </>
);
