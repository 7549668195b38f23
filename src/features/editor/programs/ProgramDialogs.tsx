import { randomUUID } from 'expo-crypto';

import { Dialog, GradientIcon, ListRow, Sheet, useSinglePress } from '@/components/ui';
import {
  useCreateProgram,
  useDeleteProgram,
  useRenameProgram,
  type SavedProgram,
} from '@/database/savedPrograms';

import { STARTER_PROGRAMS, type StarterProgram } from './starterPrograms';
import { TitleDialog } from './TitleDialog';

type Props = { program: SavedProgram; onDismiss: () => void };

export function RenameDialog({ program, onDismiss }: Props) {
  const renameProgram = useRenameProgram();
  return (
    <TitleDialog
      heading="Rename program"
      actionLabel="Rename"
      initialTitle={program.title}
      isBusy={renameProgram.isPending}
      onSubmit={title => renameProgram.mutate({ id: program.id, title }, { onSettled: onDismiss })}
      onDismiss={onDismiss}
    />
  );
}

export function DeleteDialog({ program, onDismiss }: Props) {
  const deleteProgram = useDeleteProgram();
  return (
    <Dialog
      title={`Delete “${program.title}”?`}
      message="You can’t get it back afterwards."
      actions={[
        {
          label: 'Delete',
          variant: 'danger',
          isBusy: deleteProgram.isPending,
          onPress: () => deleteProgram.mutate(program.id, { onSettled: onDismiss }),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}

export function StarterSheet(props: { onCreated: () => void; onDismiss: () => void }) {
  const createProgram = useCreateProgram();
  const createFromStarter = useSinglePress(({ title, code, stdin }: StarterProgram) =>
    createProgram.mutate(
      { id: randomUUID(), title, code, stdin, isOpen: true },
      { onSuccess: props.onCreated, onSettled: props.onDismiss }
    )
  );
  return (
    <Sheet title="New program" onDismiss={props.onDismiss}>
      {STARTER_PROGRAMS.map(starter => (
        <ListRow
          key={starter.title}
          variant="filled"
          title={starter.title}
          subtitle={starter.summary}
          leading={<GradientIcon icon={starter.icon} gradient={starter.gradient} />}
          onPress={() => createFromStarter(starter)}
        />
      ))}
    </Sheet>
  );
}
