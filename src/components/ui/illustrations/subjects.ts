import * as account from './scenes/account';
import * as analysis from './scenes/analysis';
import * as booking from './scenes/booking';
import * as routine from './scenes/routine';
import * as status from './scenes/status';

export const SCENES = {
  signUp: account.SignUpScene,
  signIn: account.SignInScene,
  smsCode: account.SmsCodeScene,
  password: account.PasswordScene,
  family: account.FamilyScene,
  clinic: account.ClinicScene,
  privacy: account.PrivacyScene,
  deletion: account.DeletionScene,
  seedling: account.SeedlingScene,
  selfie: analysis.SelfieScene,
  noFace: analysis.NoFaceScene,
  twoFaces: analysis.TwoFacesScene,
  darkPhoto: analysis.DarkPhotoScene,
  distantFace: analysis.DistantFaceScene,
  blurredPhoto: analysis.BlurredPhotoScene,
  turnedHead: analysis.TurnedHeadScene,
  brightPhoto: analysis.BrightPhotoScene,
  sideLight: analysis.SideLightScene,
  backlight: analysis.BacklightScene,
  greyscalePhoto: analysis.GreyscalePhotoScene,
  coveredFace: analysis.CoveredFaceScene,
  filteredPhoto: analysis.FilteredPhotoScene,
  noCamera: analysis.NoCameraScene,
  progress: analysis.ProgressScene,
  compare: analysis.CompareScene,
  professionals: booking.ProfessionalsScene,
  location: booking.LocationScene,
  calendar: booking.CalendarScene,
  requestSent: booking.RequestSentScene,
  review: booking.ReviewScene,
  allDone: booking.AllDoneScene,
  routine: routine.RoutineScene,
  morning: routine.MorningScene,
  night: routine.NightScene,
  shelf: routine.ShelfScene,
  shopping: routine.ShoppingScene,
  favorites: routine.FavoritesScene,
  search: status.SearchScene,
  offline: status.OfflineScene,
  error: status.ErrorScene,
  waiting: status.WaitingScene,
  timeLimit: status.TimeLimitScene,
};

export type IllustrationSubject = keyof typeof SCENES;
