import type { analysis as source } from '../pt-BR/analysis';
import type { Translation } from '../translation';
import { analysisResult } from './analysisResult';
import { skinQuestions } from './skinQuestions';

export const analysis: Translation<typeof source> = {
  title: 'Skin analysis',
  pickFromGallery: 'Choose from gallery',
  takeAnother: 'Take another photo',
  photoDiscarded: 'The photo is analysed, then discarded',
  photoFailed: 'We couldn’t open that photo. Try another.',
  intro: {
    title: 'Your skin, up *close*',
    description:
      'With four questions and a selfie, we find your skin type and what needs attention.',
    photoTitle: 'The photo is never kept',
    photoBody: 'It goes to our server, is analysed and is discarded at once.',
    resultTitle: 'Only the result is saved',
    resultBody: 'It shapes your routine and your progress. Export or delete it at any time.',
    identityTitle: 'No face recognition',
    identityBody: 'The photo doesn’t identify you and trains no model.',
    privacyNotice: 'Read the privacy notice',
    consent:
      'I allow Viço to analyse my photo and keep the result, which is sensitive data. I can revoke this in Profile.',
    consentMissing: 'Tick the box to continue.',
  },
  camera: {
    captions: {
      framing: {
        title: 'Fit your face in the oval',
        description: 'No glasses or make-up, if you can',
      },
      refining: { title: 'Turn to another light', description: 'Another window, lamp or room' },
      dark: { title: 'Find more light', description: 'A window or the screen light helps' },
      bright: { title: 'Step out of direct light', description: 'Strong light washes out detail' },
      backlit: { title: 'Turn around', description: 'The light should fall on your face' },
      side: { title: 'Turn to face the light', description: 'One side of your face is in shadow' },
      overhead: {
        title: 'Step out from under the lamp',
        description: 'Its shadows look like dark circles',
      },
    },
    shutter: 'Take photo',
    captureFailed: 'We couldn’t take the photo. Try again.',
    fillLightOn: 'Turn on the screen light',
    fillLightOff: 'Turn off the screen light',
    tips: 'Tips for a good photo',
    lighting: {
      unknown: 'Checking the light',
      dark: 'Low light',
      good: 'Good light',
      bright: 'Too much light',
      backlit: 'Light behind you',
      side: 'Light from one side',
      overhead: 'Light from above',
    },
  },
  noCamera: {
    deniedTitle: 'No *camera* access',
    deniedMessage:
      'The analysis needs a photo of your face. Allow the camera, or use a recent photo with no filter.',
    failedTitle: 'The camera didn’t *open*',
    failedMessage:
      'Another app may be using the camera. Try again, or use a recent photo with no filter.',
    allow: 'Allow the camera',
  },
  review: {
    title: 'Is it *sharp*?',
    description: 'Your whole face, front on and well lit',
    photo: 'Your photo',
    send: 'Analyse',
    retake: 'Retake',
  },
  analyzing: {
    title: 'Reading your *skin*',
    description: 'Texture, shine and each area of your face. It takes a few seconds.',
  },
  failure: {
    offlineMessage: 'The analysis needs a connection. You can carry on from here once it is back.',
    timeoutTitle: 'That took too *long*',
    errorTitle: 'We couldn’t *analyse* it',
  },
  nothingSaved: 'Nothing was saved.',
  retakeTitle: {
    no_face: 'We found no *face*',
    multiple_faces: 'More than one *face*',
    poor_light: 'A little more *light*',
    too_far: 'Come a bit *closer*',
    blurred: 'The photo is *blurred*',
    head_turned: 'Look straight *ahead*',
    overexposed: 'Too much *light*',
    uneven_light: 'One side is in *shadow*',
    black_and_white: 'We need *colour*',
    face_covered: 'Your face is *covered*',
    backlit: 'The light is *behind* you',
    filtered: 'Your skin looks *smoothed*',
  },
  tips: {
    faceWindow: 'Face a window',
    avoidBacklight: 'Avoid strong light behind you',
    avoidDirectSun: 'Avoid direct sun and flash',
    eyeLevel: 'Hold the phone at eye level',
    fillOval: 'Fill the oval with your face',
    beAlone: 'Be the only one in the photo',
    plainBackground: 'Use a plain background, with no portraits',
    holdStill: 'Rest your elbow and hold still',
    cleanLens: 'Wipe the camera lens',
    lookAhead: 'Look straight at the camera',
    noFilter: 'Use no filter or portrait mode',
    uncoverFace: 'Move hair, hands, mask and glasses away',
  },
  level: { faint: 'Faint', mild: 'Mild', moderate: 'Moderate', high: 'Marked' },
  zone: {
    forehead: 'forehead',
    nose: 'nose',
    left_cheek: 'left cheek',
    right_cheek: 'right cheek',
    one_cheek: 'one cheek',
    cheeks: 'cheeks',
    chin: 'chin',
    under_eye: 'eye area',
  },
  inZone: {
    forehead: 'on the forehead',
    nose: 'on the nose',
    left_cheek: 'on the left cheek',
    right_cheek: 'on the right cheek',
    one_cheek: 'on one cheek',
    cheeks: 'on the cheeks',
    chin: 'on the chin',
    under_eye: 'under the eyes',
  },
  traits: {
    tone: 'Tone {{tone}}',
    source: { answers: 'Your answers', clinic: 'From a clinic', photo: 'Photo estimate' },
    unanswered: 'Tap to answer',
    change: '{{value}}. {{source}}. Change',
  },
  questions: skinQuestions,
  result: analysisResult,
  refinement: {
    photoNumber: 'Photo {{number}} of 3',
    photoCount: '{{count}} of 3 photos',
    offerTitle: 'Every light shows something else',
    offerBody: 'Another photo, in another light, joins this analysis and narrows its ranges.',
    offerHiddenBody:
      'This light hid {{scores}}. Another photo, in another light, completes the analysis and narrows its ranges.',
    offerAction: 'Improve accuracy',
    confirmTitle: 'A real change, or the light?',
    confirmBody:
      'This photo showed a large difference in {{concerns}}. Your score and routine change only if another photo, in another light, confirms it.',
    confirmAction: 'Confirm with another photo',
    outcome: {
      narrowed: {
        title: 'Now more *accurate*',
        message: 'We combined the photos, and the ranges narrowed.',
      },
      added: {
        title: 'Photo *added*',
        message: 'The ranges changed little. Light from a window usually helps most.',
      },
      confirmed: {
        title: 'The change is *confirmed*',
        message: 'Both lights showed the same in {{concerns}}. We updated the analysis.',
      },
      dismissed: {
        title: 'It was only the *light*',
        message: 'This photo did not repeat the difference in {{concerns}}.',
      },
      unconfirmed: {
        title: 'Too soon to *tell*',
        message:
          'The difference in {{concerns}} is still to confirm. Until then, that score stays.',
      },
      repeated: {
        title: 'We already *have* that photo',
        message: 'Nothing changed. Use a new photo, in another light.',
      },
    },
    previousRange: 'was {{low}} to {{high}}',
    revealed: 'was hidden before',
    addAnother: 'One more, in another light',
    useInNewAnalysis: 'Use in a new analysis',
    openResult: 'See result',
  },
  method: {
    title: 'How we estimate this',
    measureTitle: 'We measure the photo, by area',
    measureBody:
      'We find your forehead, nose, cheeks, chin and under-eye area, and measure colour, shine and relief in each. A covered area is left out.',
    scaleTitle: 'Every score has a range',
    scaleBody:
      'Light and camera move the scores, which run from 0 to 100. The range shows that margin. Each new photo, added to the earlier ones, narrows it.',
    traitsTitle: 'Type and tone come from you',
    traitsBody:
      'A photo often gets both wrong, so your answers or a clinic’s analysis decide. Without them, the first photo’s guess stays. Tone follows the Fitzpatrick scale, from I to VI.',
    limitsTitle: 'It is an estimate',
    limitsBody:
      'Dermatologists have not validated the method, and it doesn’t assess moles or skin health. See a physician for any skin condition.',
  },
  errors: {
    no_face: 'We need to see your whole face, from forehead to chin.',
    multiple_faces: 'The analysis is for one person at a time.',
    poor_light: 'With more light, the result is truer to your skin.',
    too_far: 'From far away, we can’t see your skin’s detail.',
    blurred: 'Texture and pores only show in a sharp photo.',
    head_turned: 'We need to see both sides of your face.',
    overexposed: 'Strong light washes out your skin’s colour and detail.',
    uneven_light: 'A shadow can look like a dark spot and change the result.',
    black_and_white: 'Tone and redness only show in a colour photo.',
    face_covered: 'We need to see more of your skin.',
    backlit: 'With the light behind you, your face is in shadow and loses its detail.',
    filtered:
      'A beauty filter or dim light erases pores and texture. Some phones turn the filter on by default.',
    refinement_closed:
      'An analysis takes up to 3 photos, within 15 minutes. This photo can start a new one.',
    consent_required: 'Allow skin analysis to continue.',
    analysis_busy: 'Many people are analysing right now. Try again in {{wait}}.',
    analysis_timeout: 'No answer came in 20 seconds. You can send the same photo again.',
    photo_missing: 'The photo didn’t reach us. Try again.',
    photo_empty: 'The photo arrived empty. Take another.',
    photo_corrupt: 'The photo arrived incomplete. Try again.',
    photo_not_jpeg: 'We can’t read that photo format. Take another.',
    photo_too_large: 'The photo is over 10 MB. Take another.',
    photo_too_many_pixels: 'The photo is over 50 megapixels. Take another.',
  },
};
