import type { Control } from 'react-hook-form';
import type { Profile } from '@/api/account';

/** The part of the profile that the user enters; the server derives the coordinates. */
export type ProfileAnswers = Omit<Profile, 'lat' | 'lng'>;

export interface QuestionProps {
  control: Control<ProfileAnswers>;
}
