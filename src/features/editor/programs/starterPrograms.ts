import type { IconName } from '@/components/ui';
import type { Program } from '@/database/drafts';
import { MAIN_TEMPLATE } from '@/domain/programs';
import type { GradientName } from '@/theme';

export type StarterProgram = Program & {
  title: string;
  summary: string;
  icon: IconName;
  gradient: GradientName;
};

function wrapInMain(body: string): string {
  return MAIN_TEMPLATE.replace('  \n', () => `${body.replace(/^\n/, '')}\n`);
}

export const STARTER_PROGRAMS: StarterProgram[] = [
  {
    title: 'My program',
    summary: 'An empty main, ready for your idea',
    icon: 'file',
    gradient: 'slate',
    stdin: '',
    code: MAIN_TEMPLATE,
  },
  {
    title: 'Say hello',
    summary: 'Reads a name and greets it',
    icon: 'smile',
    gradient: 'blue',
    stdin: 'Ada\n',
    code: wrapInMain(`
  string name;
  cin >> name;
  cout << "Hello, " << name << "!" << endl;`),
  },
  {
    title: 'Times table',
    summary: 'Prints the table of any number',
    icon: 'grid',
    gradient: 'green',
    stdin: '7\n',
    code: wrapInMain(`
  int n;
  cin >> n;
  for (int i = 1; i <= 12; i++) {
    cout << i << " x " << n << " = ";
    cout << i * n << endl;
  }`),
  },
  {
    title: 'Star pyramid',
    summary: 'Draws with loops inside a loop',
    icon: 'triangle',
    gradient: 'orange',
    stdin: '5\n',
    code: wrapInMain(`
  int rows;
  cin >> rows;
  for (int r = 1; r <= rows; r++) {
    for (int i = r; i < rows; i++) {
      cout << " ";
    }
    for (int i = 1; i < 2 * r; i++) {
      cout << "*";
    }
    cout << endl;
  }`),
  },
  {
    title: 'Prime finder',
    summary: 'Lists the primes up to a limit',
    icon: 'search',
    gradient: 'purple',
    stdin: '30\n',
    code: wrapInMain(`
  int limit;
  cin >> limit;
  for (int n = 2; n <= limit; n++) {
    bool isPrime = true;
    for (int d = 2; d * d <= n; d++) {
      if (n % d == 0) isPrime = false;
    }
    if (isPrime) cout << n << " ";
  }
  cout << endl;`),
  },
];
