import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { ProgramItem } from '@/catalog/types';
import { ProgramStatement } from '@/components/items/ProgramStatement';
import { Header, IconButton, screenStyles, SegmentedControl } from '@/components/ui';
import { MAIN_TEMPLATE } from '@/domain/programs';
import { createStyles, spacing } from '@/theme';

import { DraftLoader } from '../components/DraftLoader';
import { HeaderButtons, ResetButton } from '../components/HeaderButtons';
import { Workspace, WorkspaceScreen } from '../components/Workspace';
import type { EditorStore } from '../editorStore';
import { useProgramRun, type NamedInput } from '../hooks/useProgramRun';
import { SolverFooter } from './SolverFooter';
import { EmptyTestReport, TestReport, type SubmissionNotes } from './TestReport';
import { isAccepted, useJudgement, type JudgementScope, type Submission } from './useJudgement';

type SolverTab = 'problem' | 'code' | 'tests';

const SEGMENTS: { value: SolverTab; label: string }[] = [
  { value: 'problem', label: 'Problem' },
  { value: 'code', label: 'My code' },
  { value: 'tests', label: 'Tests' },
];

type Props = {
  item: ProgramItem;
  draftKey: string;
  /** The code of a new draft. Defaults to the item's starter code. */
  initialCode?: string;
  onSubmit: (submission: Submission) => Promise<void>;
  notes: SubmissionNotes;
  /** Hides the failing test. */
  isMock?: boolean;
  /** After a correct submission, only the report remains. */
  endsWhenCorrect?: boolean;
  /** Goes below the statement. */
  hints?: ReactNode;
  /** Goes in the header. */
  countdown?: ReactNode;
};

function getStarterCode(item: ProgramItem): string {
  return item.starterCode ?? MAIN_TEMPLATE;
}

/** A hidden page stays mounted, so that it keeps its scroll position. */
function Page({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={isVisible ? styles.page : styles.hidden}>{children}</View>;
}

function SolverView({ store, item, ...props }: Props & { store: EditorStore }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const run = useProgramRun(store);
  const { judgement, startJudgement, stopJudgement } = useJudgement(store, item, props.onSubmit);
  const [selectedTab, setSelectedTab] = useState<SolverTab>('code');
  const isEditing = useStore(store, state => state.isEditing);
  const isSolved = useStore(
    store,
    ({ code }) => isAccepted(judgement) && code === judgement?.source
  );
  const isTyping = useKeyboardState(state => state.isVisible) || isEditing;
  const isEnded = props.endsWhenCorrect === true && isAccepted(judgement);
  const tab = isEnded ? 'tests' : selectedTab;
  const contentStyle = [screenStyles.content, styles.content];

  // "Go to line" starts editing from any tab.
  useEffect(() => store.subscribe(state => state.isEditing && setSelectedTab('code')), [store]);

  function selectTab(value: SolverTab) {
    store.setState({ isEditing: false });
    setSelectedTab(value);
  }

  function judgeCode(scope: JudgementScope) {
    run.stop();
    selectTab('tests');
    startJudgement(scope);
  }

  function runInput(input: NamedInput) {
    selectTab('code');
    run.start(input);
  }

  return (
    <WorkspaceScreen bottomInset={insets.bottom}>
      <Header title={item.title}>
        {props.countdown}
        {tab === 'code' && (
          <HeaderButtons>
            {isEditing ? (
              <IconButton icon="file-text" label="Problem" onPress={() => selectTab('problem')} />
            ) : (
              <ResetButton store={store} originalCode={getStarterCode(item)} />
            )}
          </HeaderButtons>
        )}
      </Header>
      {!isTyping && !isEnded && (
        <View style={styles.tabBar}>
          <View style={[screenStyles.content, styles.tabs]}>
            <SegmentedControl segments={SEGMENTS} value={tab} onChange={selectTab} />
          </View>
        </View>
      )}
      <Page isVisible={tab === 'problem'}>
        <ScrollView contentContainerStyle={contentStyle}>
          <ProgramStatement item={item} />
          {props.hints}
        </ScrollView>
      </Page>
      <Page isVisible={tab === 'code'}>
        <Workspace store={store} run={run} />
      </Page>
      {tab === 'tests' && (
        <ScrollView style={styles.page} contentContainerStyle={contentStyle}>
          {judgement ? (
            <TestReport
              store={store}
              judgement={judgement}
              notes={props.notes}
              showsFailingTest={!props.isMock}
              onRunInput={runInput}
              onFixed={() => judgeCode('samples')}
            />
          ) : (
            <EmptyTestReport />
          )}
        </ScrollView>
      )}
      {isTyping ? (
        <View style={{ height: insets.bottom }} />
      ) : (
        <SolverFooter
          isJudging={judgement?.status === 'running'}
          isSolved={isSolved || isEnded}
          onJudge={judgeCode}
          onStop={stopJudgement}
        />
      )}
    </WorkspaceScreen>
  );
}

/** The statement, the editor and the test report of one programming item. */
export function Solver(props: Props) {
  const { item, draftKey, initialCode = getStarterCode(item) } = props;
  const original = { code: initialCode, stdin: item.tests[0].input };
  return (
    <DraftLoader draftKey={draftKey} title={item.title} original={original} consoleTab="closed">
      {store => <SolverView store={store} {...props} />}
    </DraftLoader>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1 },
  hidden: { display: 'none' },
  tabBar: { backgroundColor: colors.bar },
  tabs: { paddingTop: 0, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md },
}));
