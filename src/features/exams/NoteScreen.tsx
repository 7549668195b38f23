import { useLocalSearchParams } from 'expo-router';

import { getItem, getNote } from '@/catalog';
import type { Note } from '@/catalog/types';
import { WorkedExample } from '@/components/code/WorkedExample';
import { Markdown } from '@/components/markdown/Markdown';
import {
  Badge,
  Button,
  Header,
  NotFoundScreen,
  Notice,
  PendingScreen,
  ProgressRing,
  Row,
  Screen,
  ScreenTitle,
  ScrollBody,
  SectionTitle,
  Text,
  useGoBack,
} from '@/components/ui';
import { useGradedAnswers } from '@/database/gradedAnswers';

import { NoteQuestion } from './components/NoteQuestion';

function NoteReader({ note }: { note: Note }) {
  const goBack = useGoBack();
  const query = useGradedAnswers(note.id);
  const gradedAnswers = query.data;
  if (!gradedAnswers) return <PendingScreen title="Revision note" queries={[query]} />;

  const items = note.itemIds
    .flatMap(id => getItem(id) ?? [])
    .filter(item => item.type !== 'program');
  const answers = items.flatMap(item => gradedAnswers.get(item.id) ?? []);
  const correctCount = answers.filter(answer => answer.isCorrect).length;

  return (
    <Screen>
      <Header title="Revision note">
        <ProgressRing
          fraction={answers.length / items.length}
          text={`${answers.length}/${items.length}`}
          label={`${answers.length} of ${items.length} questions answered`}
        />
      </Header>
      <ScrollBody>
        <Row>
          <Badge label={`GESP Level ${note.level}`} tone="info" icon="award" />
        </Row>
        <ScreenTitle>{note.title}</ScreenTitle>
        <Markdown>{note.body}</Markdown>
        {note.example && (
          <>
            <SectionTitle>Example</SectionTitle>
            <WorkedExample id={note.id} title={note.title} example={note.example} />
          </>
        )}
        <SectionTitle>Check yourself</SectionTitle>
        {items.map((item, index) => (
          <NoteQuestion
            key={item.id}
            noteId={note.id}
            item={item}
            number={index + 1}
            graded={gradedAnswers.get(item.id)}
          />
        ))}
        {answers.length === items.length && (
          <Notice tone="correct" icon="check-circle" title="Ticked off your checklist">
            <Text>{`You got ${correctCount} of ${items.length} right.`}</Text>
            <Button label="Done" variant="success" onPress={goBack} />
          </Notice>
        )}
      </ScrollBody>
    </Screen>
  );
}

export function NoteScreen() {
  const note = getNote(useLocalSearchParams<{ noteId: string }>().noteId);
  return note ? <NoteReader key={note.id} note={note} /> : <NotFoundScreen />;
}
