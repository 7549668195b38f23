import { useState } from 'react';

import type { QuestionItem } from '@/catalog/types';
import { useAnnouncement } from '@/components/ui';
import { gradeAnswer } from '@/domain/grading';

import { FEEDBACK_HEADINGS } from './AnswerFeedback';

/** Speaks the outcome when `isGraded` turns true. */
export function useGradeAnnouncement(item: QuestionItem, answer: string, isGraded: boolean) {
  const [wasGradedAtMount] = useState(isGraded);
  const isNewlyGraded = isGraded && !wasGradedAtMount && answer !== '';
  const { title } = FEEDBACK_HEADINGS[gradeAnswer(item, answer) ? 'correct' : 'wrong'];
  useAnnouncement(isNewlyGraded ? title : undefined);
}
