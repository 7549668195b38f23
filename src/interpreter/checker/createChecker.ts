import type { Deadline } from '../runtime/deadline';
import type { Diagnostic } from '../types';
import { callValue, findFunctionConversion } from './calls/callbacks';
import { callNamedFunction } from './calls/calls';
import { findConversionOperator } from './calls/methods';
import { listTemplateCandidates } from './calls/templates';
import { CheckerState, type Checker } from './checker';
import { findAggregateInitialization } from './conversions/aggregates';
import { construct, findConstruction } from './conversions/construction';
import { checkDeclarations } from './declarations/declarations';
import { checkFieldDefault, initializeMembers } from './declarations/specialMembers';
import { defineBaseType, resolveType, resolveTypeName } from './declarations/typeResolution';
import type { CheckerEntryPoints } from './entryPoints';
import { checkAssignment } from './expressions/assignment';
import { applyBinary } from './expressions/binary';
import { checkConstant, checkExpression, checkExpressions } from './expressions/expressions';
import { checkVariableUse } from './expressions/variables';
import { applyLibraryFunction } from './library/functions';
import { findLibraryConstruction } from './library/members';
import { findTupleConversion } from './library/tuples';
import { getLibraryType } from './library/types';
import { checkStatement, checkStatements } from './statements/statements';

export function createChecker(
  headers: ReadonlySet<string>,
  deadline: Deadline,
  warnings: Diagnostic[]
): Checker {
  const entryPoints: CheckerEntryPoints = {
    checkDeclarations: nodes => checkDeclarations(checker, nodes),
    initializeMembers: (symbol, initializers) => initializeMembers(checker, symbol, initializers),
    checkFieldDefault: (owner, field, line, isZeroed) =>
      checkFieldDefault(checker, owner, field, line, isZeroed),
    resolveType: (node, autoType) => resolveType(checker, node, autoType),
    resolveTypeName: name => resolveTypeName(checker, name),
    defineBaseType: node => defineBaseType(checker, node),
    checkStatement: node => checkStatement(checker, node),
    checkStatements: nodes => checkStatements(checker, nodes),
    checkExpression: node => checkExpression(checker, node),
    checkExpressions: nodes => checkExpressions(checker, nodes),
    checkConstant: node => checkConstant(checker, node),
    checkAssignment: (operator, target, source, line) =>
      checkAssignment(checker, operator, target, source, line),
    checkVariableUse: (variable, line) => checkVariableUse(checker, variable, line),
    applyBinary: (operator, left, right, line) => applyBinary(checker, operator, left, right, line),
    callNamedFunction: (name, functions, values, line) =>
      callNamedFunction(checker, name, functions, values, line),
    callValue: (callable, values, line) => callValue(checker, callable, values, line),
    listTemplateCandidates: (templates, values, explicitArguments) =>
      listTemplateCandidates(checker, templates, values, explicitArguments),
    construct: (type, values, line) => construct(checker, type, values, line),
    findConstruction: (type, values, line, style) =>
      findConstruction(checker, type, values, line, style),
    findAggregateInitialization: (type, list) => findAggregateInitialization(checker, type, list),
    findConversionOperator: (object, to, allowsExplicit) =>
      findConversionOperator(checker, object, to, allowsExplicit),
    findFunctionConversion: (value, to) => findFunctionConversion(checker, value, to),
    getLibraryType: (className, typeArguments, line, options) =>
      getLibraryType(checker, className, typeArguments, line, options),
    applyLibraryFunction: (name, values, line) => applyLibraryFunction(checker, name, values, line),
    findLibraryConstruction: (type, items, line, list, style) =>
      findLibraryConstruction(checker, type, items, line, list, style),
    findTupleConversion: (value, to) => findTupleConversion(checker, value, to),
  };
  const checker: Checker = Object.assign(
    new CheckerState(headers, deadline, warnings),
    entryPoints
  );
  return checker;
}
