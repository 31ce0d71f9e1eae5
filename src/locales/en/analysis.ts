import type { analysis as source } from '../pt-BR/analysis';
import type { Translation } from '../translation';

export const analysis: Translation<typeof source> = {
  title: 'Skin analysis',
  pickFromGallery: 'Choose from gallery',
  takeAnother: 'Take another photo',
  photoDiscarded: 'The photo is analysed, then discarded',
  photoFailed: 'We couldn’t open that photo. Try another.',
  intro: {
    title: 'Just *one* photo',
    description:
      'We use the front camera to estimate your skin type, tone, texture and what needs attention.',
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
    instruction: 'Fit your face in the oval',
    detail: 'No glasses or make-up, if you can',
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
    description: 'Tone, texture, shine and each area of your face. It takes a few seconds.',
  },
  failure: {
    offlineMessage:
      'The analysis needs a connection. You can carry on from here once you are back online.',
    timeoutTitle: 'That took too *long*',
    errorTitle: 'We couldn’t *analyse* it',
  },
  retake: {
    nothingSaved: 'Nothing was saved.',
    no_face: {
      title: 'We found no *face*',
      message: 'We need to see your whole face, from forehead to chin.',
    },
    multiple_faces: {
      title: 'More than one *face*',
      message: 'The analysis is for one person at a time.',
    },
    poor_light: {
      title: 'A little more *light*',
      message: 'With more light, the result is truer to your skin.',
    },
    too_far: {
      title: 'Come a bit *closer*',
      message: 'From far away, we can’t see your skin’s detail.',
    },
    blurred: {
      title: 'The photo is *blurred*',
      message: 'Texture and pores only show in a sharp photo.',
    },
    head_turned: {
      title: 'Look straight *ahead*',
      message: 'We need to see both sides of your face.',
    },
    overexposed: {
      title: 'Too much *light*',
      message: 'Strong light washes out your skin’s colour and detail.',
    },
    uneven_light: {
      title: 'One side is in *shadow*',
      message: 'A shadow can look like a dark spot and change the result.',
    },
    black_and_white: {
      title: 'We need *colour*',
      message: 'Tone and redness only show in a colour photo.',
    },
    face_covered: { title: 'Your face is *covered*', message: 'We need to see more of your skin.' },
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
  level: { mild: 'Mild', moderate: 'Moderate', high: 'Marked' },
  confidence: {
    low: 'Rough estimate',
    medium: 'Estimate with medium confidence',
    high: 'Estimate with high confidence',
  },
  zone: {
    forehead: 'forehead',
    nose: 'nose',
    left_cheek: 'left cheek',
    right_cheek: 'right cheek',
    cheeks: 'cheeks',
    chin: 'chin',
    under_eye: 'under the eyes',
  },
  pair: '{{first}} and {{last}}',
  result: {
    overline: { app: 'Analysis of {{date}}', clinic: 'At a clinic · {{date}}' },
    summary: {
      dry: 'Little shine; it needs moisture.',
      oily: 'Shine across the face.',
      combination: 'More shine on the T-zone.',
      normal: 'Balanced shine.',
      sensitive: 'It needs gentle care.',
    },
    score: '{{label}}: {{value}} out of 100',
    zoneMap: 'Face map, as in a mirror',
    concernZoneMap: 'Face map, as in a mirror. {{concern}}: {{zones}}',
    mirrorNote: 'As in a mirror. Stronger colour marks where it shows most.',
    concernsTitle: 'What needs attention',
    concernsHint: 'Intensity from 0 to 100. Tap to see where it shows.',
    clinicHint: 'Intensity from 0 to 100, as reported by the clinic, with no map of areas.',
    clearTitle: 'Nothing needs attention *now*',
    clearMessage:
      'Everything measured came out low. Gentle cleansing, moisturiser and sunscreen keep it that way.',
    highSeverity: 'One of these is marked. It is worth talking to a dermatologist.',
    olderAnalysis: 'This is an earlier analysis. Your routine uses the latest one.',
    corrected: 'You corrected this to {{corrections}}. Your routine uses your correction.',
    tonePhrase: 'tone {{tone}}',
    coveredTitle: 'Covered areas',
    coveredMessage: 'Left out of the analysis: {{zones}}.',
    unmeasuredTitle: 'Not measured in this analysis',
    changingMark: 'A mole or mark that changes, itches or bleeds needs a dermatologist.',
    correctTitle: 'Correct tone or skin type',
    disclaimer: 'Educational content. It doesn’t replace a dermatologist.',
    seeProfessional: 'See a professional',
    buildRoutine: 'Build routine',
  },
  method: {
    title: 'How we estimate this',
    measureTitle: 'We measure the photo, by area',
    measureBody:
      'We find your forehead, nose, cheeks, chin and under-eye area, and measure colour, shine and relief in each. A covered area is left out.',
    scaleTitle: 'Scores from 0 to 100',
    scaleBody:
      'For texture, 100 is the smoothest skin. For the other scores, 0 is no sign at all. Tone follows the Fitzpatrick scale, from I to VI.',
    noiseTitle: 'Light changes the result',
    noiseBody:
      'Light, camera and make-up move the scores. To compare, take each photo in the same place, at the same time of day.',
    limitsTitle: 'It is an estimate',
    limitsBody:
      'Dermatologists have not validated the method, and it doesn’t assess moles or skin health. See a physician for any skin condition.',
  },
  errors: {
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
