/** Every message that the interpreter shows: one sentence on the cause, and one on the fix. */
import { DECLARATION_MESSAGES } from './declarations';
import { EXPRESSION_MESSAGES } from './expressions';
import { REPAIR_MESSAGES } from './repairs';
import { RUNTIME_MESSAGES } from './runtime';
import { SYNTAX_MESSAGES } from './syntax';
import { WARNING_MESSAGES } from './warnings';

export const messages = {
  ...SYNTAX_MESSAGES,
  ...REPAIR_MESSAGES,
  ...DECLARATION_MESSAGES,
  ...EXPRESSION_MESSAGES,
  ...RUNTIME_MESSAGES,
  ...WARNING_MESSAGES,
};
