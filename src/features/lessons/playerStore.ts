import { createStore } from 'zustand';

export type QuizResult = { score: number; correctCount: number };

type PlayerState = {
  stepIndex: number;
  /** Answers that are chosen or typed but not yet checked, by item id. */
  pendingAnswers: Record<string, string>;
  /** Set while the score screen shows. */
  result?: QuizResult;
  openStep(stepIndex: number): void;
  setPendingAnswer(itemId: string, answer: string): void;
  showResult(result: QuizResult): void;
};

/** The in-memory state of one visit to a lesson. */
export function createPlayerStore(stepIndex: number) {
  return createStore<PlayerState>(set => ({
    stepIndex,
    pendingAnswers: {},
    openStep: index => set({ stepIndex: index, result: undefined }),
    setPendingAnswer: (itemId, answer) =>
      set(state => ({ pendingAnswers: { ...state.pendingAnswers, [itemId]: answer } })),
    showResult: result => set({ result, pendingAnswers: {} }),
  }));
}
