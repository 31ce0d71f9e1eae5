import { useState } from 'react';
import {
  type PendingReview,
  type ProfessionalAppointment,
  useOpenAppointments,
  usePendingReviews,
} from '@/api/professionalArea';
import type { AppointmentOutcome } from './ProfessionalAppointmentActions';
import type { ReviewOutcome } from './ReviewActions';

export type TaskOutcome = AppointmentOutcome | ReviewOutcome;

export type Task = { outcome?: TaskOutcome } & (
  | { kind: 'pending' | 'started'; subject: ProfessionalAppointment }
  | { kind: 'review'; subject: PendingReview }
);

/** An appointment that is confirmed, and then starts or moves, becomes a new task. */
export const getTaskKey = ({ kind, subject }: Task) => `${subject.startsAt} ${subject.id} ${kind}`;

/**
 * The waiting tasks, earliest first. One that the user has answered keeps its position, with its
 * outcome, until `clearAnswered`. Otherwise the next card would move under the finger.
 */
export function useTaskList() {
  const appointmentsQuery = useOpenAppointments();
  const reviewsQuery = usePendingReviews();
  const [answeredTasks, setAnsweredTasks] = useState<Record<string, Task>>({});

  function trackAction(task: Task, result: Promise<unknown>, outcome: TaskOutcome): void {
    const key = getTaskKey(task);
    // The refetch that removes the task finishes before `result` resolves.
    setAnsweredTasks((tasks) => ({ [key]: task, ...tasks }));
    result.then(
      () => setAnsweredTasks((tasks) => ({ ...tasks, [key]: { ...task, outcome } })),
      () => setAnsweredTasks(({ [key]: _failed, ...tasks }) => tasks),
    );
  }

  const waitingTasks: Task[] = [
    ...(appointmentsQuery.data ?? []).map((subject): Task => ({
      kind: subject.status === 'pending' ? 'pending' : 'started',
      subject,
    })),
    ...(reviewsQuery.data ?? []).map((subject): Task => ({ kind: 'review', subject })),
  ];
  const tasksByKey = {
    ...Object.fromEntries(waitingTasks.map((task) => [getTaskKey(task), task])),
    ...answeredTasks,
  };
  const tasks = Object.values(tasksByKey).sort((left, right) =>
    getTaskKey(left).localeCompare(getTaskKey(right)),
  );

  return {
    tasks: appointmentsQuery.data && reviewsQuery.data && tasks,
    appointmentsQuery,
    reviewsQuery,
    trackAction,
    clearAnswered: () => setAnsweredTasks({}),
  };
}
