import type { ReactNode } from 'react';

import { BacktickText } from '@/components/markdown/InlineCode';
import { Notice, Text, useAnnouncement, type IconName, type Tone } from '@/components/ui';
import type { Diagnostic, RunError, RunErrorKind } from '@/interpreter/types';

type Appearance = { tone: Tone; icon: IconName };

const ERROR_APPEARANCES: Record<RunErrorKind, Appearance> = {
  compile: { tone: 'error', icon: 'alert-triangle' },
  unsupported: { tone: 'error', icon: 'slash' },
  runtime: { tone: 'error', icon: 'alert-octagon' },
  timeLimit: { tone: 'error', icon: 'clock' },
  memoryLimit: { tone: 'error', icon: 'database' },
  cancelled: { tone: 'neutral', icon: 'stop-circle' },
  internal: { tone: 'error', icon: 'alert-triangle' },
};

/** False when the program is not the cause of `error`, so that its `line` means nothing. */
export function hasSourceLine({ kind }: RunError): boolean {
  return kind !== 'cancelled' && kind !== 'internal';
}

export function formatDiagnostic({ line, message }: Diagnostic): string {
  return `Line ${line}: ${message}`;
}

type NoticeProps = Appearance & { title: string; hint?: string; children?: ReactNode };

function DiagnosticNotice({ title, hint, children, ...appearance }: NoticeProps) {
  return (
    <Notice {...appearance} title={<BacktickText text={title} />}>
      {hint !== undefined && (
        <Text>
          <BacktickText text={hint} />
        </Text>
      )}
      {children}
    </Notice>
  );
}

/** Why a program stopped. `children` go below the hint, for actions such as "Go to line". */
export function RunErrorNotice({ error, children }: { error: RunError; children?: ReactNode }) {
  const title = hasSourceLine(error) ? formatDiagnostic(error) : error.message;
  useAnnouncement(title);
  return (
    <DiagnosticNotice {...ERROR_APPEARANCES[error.kind]} title={title} hint={error.hint}>
      {children}
    </DiagnosticNotice>
  );
}

type WarningProps = { warning: Diagnostic; children?: ReactNode };

export function RunWarningNotice({ warning, children }: WarningProps) {
  const title = formatDiagnostic(warning);
  return (
    <DiagnosticNotice tone="warning" icon="alert-circle" title={title} hint={warning.hint}>
      {children}
    </DiagnosticNotice>
  );
}
