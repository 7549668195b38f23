import { findLessonToContinue, getLessonStatuses } from './unlocking';

const course = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
const algorithms = [{ id: 'x' }, { id: 'y' }];

const createCompleted = (lessonId, updatedAt = 1) => ({ lessonId, state: 'completed', updatedAt });
const getStates = records => getLessonStatuses(course, records).map(status => status.state);
const getContinueId = records =>
  findLessonToContinue([course, algorithms].map(track => getLessonStatuses(track, records)))?.lesson
    .id;

describe('getLessonStatuses', () => {
  test('makes only the first lesson available at the start', () => {
    expect(getStates([])).toEqual(['available', 'locked', 'locked']);
  });

  test('unlocks the lesson after a completed one', () => {
    expect(getStates([createCompleted('a')])).toEqual(['completed', 'available', 'locked']);
  });

  test('keeps an opened lesson available when a new lesson is inserted before it', () => {
    expect(getStates([{ lessonId: 'c', state: 'available' }])[2]).toBe('available');
  });
});

describe('findLessonToContinue', () => {
  test('starts with the course', () => {
    expect(getContinueId([])).toBe('a');
  });

  test('follows the track that was studied last', () => {
    expect(getContinueId([createCompleted('a', 1), createCompleted('x', 2)])).toBe('y');
  });

  test('moves to the other track when one is finished', () => {
    expect(getContinueId(course.map(({ id }) => createCompleted(id)))).toBe('x');
  });

  test('finds nothing when both tracks are finished', () => {
    expect(
      getContinueId([...course, ...algorithms].map(({ id }) => createCompleted(id)))
    ).toBeUndefined();
  });
});
