import { min } from "date-fns/min";
import { startOfDay } from "date-fns/startOfDay";
import sortBy from "lodash/sortBy";
import { createEmptyCard, fsrs, Rating, State, type Card as FsrsCard } from "ts-fsrs";
import type { Favorite, PracticeSchedule } from "@/src/lib/database/user-data/favorite-queries";

export const GRADES = ["Again", "Hard", "Good", "Easy"] as const;
export type Grade = (typeof GRADES)[number];

/** A few minutes of practice. */
export const MAX_ROUND_SIZE = 20;

const FSRS_STATES = {
  learning: State.Learning,
  review: State.Review,
  relearning: State.Relearning,
};

// Without fuzz, the interval on a grade button is the interval that gets stored.
const scheduler = fsrs({ enable_fuzz: false });

function toFsrsCard(schedule: PracticeSchedule | null, now: Date): FsrsCard {
  const newCard = createEmptyCard(now);
  if (!schedule) return newCard;
  return {
    ...newCard,
    due: new Date(schedule.dueAt),
    // ts-fsrs rejects a review in the future, which occurs after the clock is set back.
    last_review: min([schedule.reviewedAt, now]),
    state: FSRS_STATES[schedule.state],
    stability: schedule.stability,
    difficulty: schedule.difficulty,
    scheduled_days: schedule.scheduledDays,
    learning_steps: schedule.learningStepIndex,
    reps: schedule.reviewCount,
    lapses: schedule.lapseCount,
  };
}

function toScheduleState(state: State): PracticeSchedule["state"] {
  if (state === State.Review) return "review";
  return state === State.Relearning ? "relearning" : "learning";
}

/** Returns the schedule after the card is graded at `now`. */
export function applyGrade(
  schedule: PracticeSchedule | null,
  grade: Grade,
  now: Date,
): PracticeSchedule {
  const { card } = scheduler.next(toFsrsCard(schedule, now), now, Rating[grade]);
  return {
    dueAt: card.due.toISOString(),
    reviewedAt: now.toISOString(),
    state: toScheduleState(card.state),
    stability: card.stability,
    difficulty: card.difficulty,
    scheduledDays: card.scheduled_days,
    learningStepIndex: card.learning_steps,
    reviewCount: card.reps,
    lapseCount: card.lapses,
  };
}

/**
 * Returns the time from which a card is due. A card with an interval of days is due for its whole
 * local day, so that evening practice does not push every later round into the evening.
 */
export function getDueTime({ schedule }: Favorite): Date {
  if (!schedule) return new Date(0);
  return schedule.state === "review" ? startOfDay(schedule.dueAt) : new Date(schedule.dueAt);
}

export function listDueCards<Card extends Favorite>(cards: readonly Card[], now: Date): Card[] {
  return cards.filter((card) => getDueTime(card) <= now);
}

/** Picks the due cards, or else those due soonest. Reviews come before new cards. */
export function selectRound<Card extends Favorite>(cards: readonly Card[], now: Date): Card[] {
  const dueCards = listDueCards(cards, now);
  const sortedCards = sortBy(
    dueCards.length > 0 ? dueCards : cards,
    ({ schedule }) => schedule === null,
    ({ schedule, addedAt }) => schedule?.dueAt ?? addedAt,
  );
  return sortedCards.slice(0, MAX_ROUND_SIZE);
}
