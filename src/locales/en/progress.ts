import type { progress as source } from '../pt-BR/progress';
import type { Translation } from '../translation';

export const progress: Translation<typeof source> = {
  title: 'Progress',
  overline: 'Your history',
  analysisCount_one: '{{count}} analysis',
  analysisCount_other: '{{count}} analyses since {{month}}',
  empty: {
    title: 'Your skin, *over time*',
    message: 'With each analysis, you see here how texture, oiliness and each concern change.',
  },
  trend: { stable: 'No clear change', improved: 'Improved', worsened: 'Worse', changed: 'Changed' },
  change: {
    improved_one: '{{count}} point better',
    improved_other: '{{count}} points better',
    worsened_one: '{{count}} point worse',
    worsened_other: '{{count}} points worse',
    rose_one: '{{count}} point higher',
    rose_other: '{{count}} points higher',
    fell_one: '{{count}} point lower',
    fell_other: '{{count}} points lower',
  },
  chart: {
    label: 'Chart: {{metric}}',
    point: '{{metric}} · {{date}}',
    clinicPoint: '{{metric}} · {{date}} · Clinic',
    since: 'since {{date}}',
    summary_one: 'This is your starting point: {{firstValue}} on {{firstDate}}.',
    summary_other:
      'From {{firstValue}} ({{firstDate}}) to {{lastValue}} ({{lastDate}}), with a low of {{min}} and a high of {{max}}.',
    scale: {
      texture: 'Higher means smoother skin.',
      oiliness: 'Higher means more shine.',
      concern: 'Lower is better.',
    },
    productStarts: 'When each product started',
    legend: {
      band: 'Likely range',
      clinic: 'At a clinic',
      modelChange: 'New version of our reading: the two sides do not compare',
    },
  },
  timeline: {
    title: 'History',
    clinic: 'Clinic',
    first: 'First',
    edit: 'Edit',
    finishEditing: 'Done',
  },
  deletion: {
    open: 'Delete the analysis of {{date}}',
    title: 'Delete this *analysis*?',
    message: 'The analysis of {{date}} leaves your history and charts. This cannot be undone.',
    lastMessage:
      'The analysis of {{date}} is your only one. Your routine is deleted with it. This cannot be undone.',
    confirm: 'Delete analysis',
    done: 'Analysis deleted.',
  },
  compare: {
    open: 'Compare two dates',
    title: 'Compare',
    sameDay: 'On the same day',
    interval_one: 'Over {{count}} day',
    interval_other: 'Over {{count}} days',
    verdict: {
      none: 'These don’t *compare*',
      stable: 'No *clear* change',
      improved: 'Your skin *improved*',
      worsened: 'Your skin needs *care*',
      changed: 'Your skin *changed*',
    },
    side: { before: 'Before', after: 'After' },
    map: 'Face map: {{concern}}, {{side}}',
    unmeasured: 'Not measured on this date',
    clinicMap: 'From a clinic, no zones',
    changeDate: '{{side}}: {{date}}. Change the date',
    pickerTitle: { before: 'The *earlier* date', after: 'The *later* date' },
    calendarHint: 'Marked days have an analysis.',
    chooseTime: 'Which analysis of {{date}}?',
    caveat: {
      source:
        'One analysis is from a clinic and the other from the app. Each measures in its own way.',
      modelVersion:
        'These analyses used different versions of our reading, each with its own scale.',
      noise: 'The differences are within the normal variation between two photos.',
    },
    changesTitle: 'What changed',
    metricLabel: '{{metric}}: from {{before}} to {{after}}. {{description}}',
    footnote:
      'Only a difference beyond the normal variation between two photos counts as a change. For texture, higher is better; for concerns, lower is better.',
    uncompared: 'Not compared, because the two dates have no equivalent measurement: {{metrics}}.',
    emptyTitle: 'One more *analysis*',
    emptyMessage: 'With two analyses, you see before and after.',
  },
  adherence: {
    title: 'Routine in between',
    steps_one: '{{done}} of {{count}} step done between the two dates',
    steps_other: '{{done}} of {{count}} steps done between the two dates',
    none: 'No routine steps were due between the two dates.',
  },
};
