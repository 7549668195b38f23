import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { QuestionItem } from '@/catalog/types';
import { gradeAnswer } from '@/domain/grading';

import { FEEDBACK_HEADINGS } from './AnswerFeedback';

/** Speaks the outcome when `isGraded` turns true, because iOS has no live regions. */
export function useGradeAnnouncement(item: QuestionItem, answer: string, isGraded: boolean) {
  const [wasGradedAtMount] = useState(isGraded);
  const isNewlyGraded = isGraded && !wasGradedAtMount && answer !== '';

  useEffect(() => {
    if (!isNewlyGraded) return;
    const { title } = FEEDBACK_HEADINGS[gradeAnswer(item, answer) ? 'correct' : 'wrong'];
    AccessibilityInfo.announceForAccessibility(title);
  }, [isNewlyGraded, item, answer]);
}
