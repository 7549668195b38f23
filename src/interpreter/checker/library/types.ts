/** Library types named in the source, such as `vector<int>` and `map<int, int>::iterator`. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { findLibraryClass, getLibraryClass } from '../../library/classes';
import { MEMBER_TYPE_WORDS, TYPE_ALIASES } from '../../library/typeAliases';
import { type NameNode, type NameSegment, type TemplateArgumentNode } from '../../parser/ast';
import { isUnobservable } from '../../typedTree/effects';
import { containsType, getSize } from '../../typedTree/typeQueries';
import {
  createFunctionType,
  getBuiltinType,
  VOID,
  type LibraryType,
  type Type,
} from '../../typedTree/types';
import type { Checker } from '../checker';
import { instantiateClassTemplate } from '../declarations/classTemplates';
import { requireLibraryName } from '../names';
import { createContainerOrdering } from './orderings';
import { loadPreludeClass } from './prelude';
import { getTupleType } from './tuples';
import { resolveTypeWord } from './typeWords';

export type LibraryTypeOptions = { count?: number; comparator?: Type };

/** Containers copy and drop elements at other moments than libstdc++ does, so it must not show. */
function rejectObservableElements(type: LibraryType, line: number): void {
  const isObservable = (part: Type) =>
    part.kind === 'class' &&
    [part.copyConstructor, part.destructor].some(symbol => symbol && !isUnobservable(symbol));
  if (type.typeArguments.some(argument => containsType(argument, isObservable))) {
    rejectUnsupported(line, 'containers of a class with its own destructor or copy constructor');
  }
}

export function getLibraryType(
  checker: Checker,
  className: string,
  typeArguments: Type[],
  line: number,
  options: LibraryTypeOptions = {}
): LibraryType {
  const { count, comparator } = options;
  const key = `${className}<${typeArguments.map(type => type.key).join()};${count};${comparator?.key}>`;
  const interned = checker.internedTypes.get(key);
  if (interned?.kind === 'library') return interned;
  const description = getLibraryClass(className);
  const argumentNames = [
    ...typeArguments.map(type => type.name),
    ...(count === undefined ? [] : [count]),
  ];
  const name =
    description.displayName ??
    (argumentNames.length > 0 ? `${className}<${argumentNames.join(', ')}>` : className);
  const size =
    typeof description.size === 'number'
      ? description.size
      : description.size(count ?? 0, getSize(typeArguments[0] ?? getBuiltinType('char')));
  const type: LibraryType = {
    kind: 'library',
    name,
    key,
    className,
    typeArguments,
    count,
    size,
    isHandle: !description.create,
  };
  checker.internedTypes.set(key, type);
  if (type.isHandle) return type;
  if (typeArguments.some(({ kind }) => kind === 'array')) rejectUnsupported(line, `\`${name}\``);
  checker.finalChecks.push(() => {
    rejectObservableElements(type, line);
    // The element's `operator<` may be declared after the container.
    if (description.create?.includes('$less'))
      type.ordering = createContainerOrdering(checker, typeArguments[0], comparator, line);
  });
  return type;
}

function isConstArgument(argument: TemplateArgumentNode | undefined): boolean {
  return argument !== undefined && 'type' in argument && argument.type.kind === 'const';
}

function resolveTypeArguments(
  checker: Checker,
  { templateArguments = [] }: NameSegment,
  line: number
): Type[] {
  return templateArguments.map(argument => {
    if (!('type' in argument)) return reject(line, messages.expectedType('value'));
    const { type, isReference } = checker.resolveType(argument.type);
    return isReference ? rejectUnsupported(line, 'a reference inside `< >`') : type;
  });
}

function instantiateClass(checker: Checker, segment: NameSegment, line: number): Type {
  const { identifier, templateArguments = [] } = segment;
  const { parameters = [], isHashed } = getLibraryClass(identifier);
  const requiredCount = parameters.filter(parameter => !parameter.endsWith('?')).length;
  if (templateArguments.length < requiredCount)
    reject(line, messages.missingTemplateArguments(identifier));
  if (templateArguments.length > parameters.length)
    rejectUnsupported(line, `\`${identifier}\` with these arguments`);
  const typeArguments: Type[] = [];
  const options: LibraryTypeOptions = {};
  templateArguments.forEach((argument, index) => {
    const parameter = parameters[index];
    if (parameter === 'N') {
      options.count = Number(
        checker.checkConstant(
          'value' in argument ? argument.value : reject(line, messages.notConstant())
        )
      );
      if (options.count < 0) reject(line, messages.negativeArraySize(String(options.count)));
      return;
    }
    const [type] = resolveTypeArguments(
      checker,
      { identifier, templateArguments: [argument] },
      line
    );
    const isElement = index === 0 && parameters[1] !== 'V' && parameter !== 'T?';
    if (type === VOID && parameter !== 'T?') reject(line, messages.voidVariable());
    if (isConstArgument(argument) && parameter === 'V') rejectUnsupported(line, '`const` values');
    if (isConstArgument(argument) && isElement && identifier !== 'array')
      reject(line, messages.constElement(identifier));
    if (parameter === 'Compare?') options.comparator = type;
    else if (parameter !== 'Container?') typeArguments.push(type);
  });
  const keyType = typeArguments[0];
  if (
    isHashed &&
    (keyType.kind === 'class' || (keyType.kind === 'library' && keyType.className !== 'string'))
  ) {
    reject(line, messages.unhashableKey(identifier, keyType.name));
  }
  return getLibraryType(checker, identifier, typeArguments, line, options);
}

function resolveMemberType(checker: Checker, name: NameNode): Type {
  const { identifier, qualifiers, line } = name;
  const owner = resolveQualifierType(checker, name);
  const word = MEMBER_TYPE_WORDS.get(identifier);
  if (owner.kind !== 'library' || !word)
    return rejectUnsupported(line, `\`${qualifiers[0].identifier}::${identifier}\``);
  return resolveTypeWord(checker, word, { self: owner, line });
}

/** Returns the type that `T` names in `T::member`. */
export function resolveQualifierType(checker: Checker, name: NameNode): Type {
  const qualifiers = name.qualifiers.slice(0, -1);
  const { identifier, templateArguments } = name.qualifiers[qualifiers.length];
  return checker.resolveTypeName({ ...name, identifier, templateArguments, qualifiers }).type;
}

export function hasTypeQualifier({ qualifiers }: NameNode): boolean {
  return qualifiers.length > 0 && qualifiers[qualifiers.length - 1].identifier !== 'std';
}

export function resolveLibraryType(checker: Checker, name: NameNode): Type {
  const { identifier, line } = name;
  if (hasTypeQualifier(name)) return resolveMemberType(checker, name);
  requireLibraryName(checker, name);
  const alias = TYPE_ALIASES.get(identifier);
  if (alias) return resolveTypeWord(checker, alias.word, { line });
  if (findLibraryClass(identifier)) return instantiateClass(checker, name, line);
  const typeArguments = resolveTypeArguments(checker, name, line);
  const [signature] = typeArguments;
  if (identifier === 'tuple' || (identifier === 'pair' && typeArguments.length === 2)) {
    const hasConstKey = identifier === 'pair' && isConstArgument(name.templateArguments?.[0]);
    return getTupleType(checker, identifier, typeArguments, hasConstKey);
  }
  if (identifier === 'function' && signature?.kind === 'function') {
    return createFunctionType(signature.result, signature.parameters, true);
  }
  if (identifier === 'pair' || identifier === 'function')
    reject(line, messages.missingTemplateArguments(identifier));
  const entity = loadPreludeClass(checker, identifier, line);
  if (entity?.kind === 'classTemplate') return instantiateClassTemplate(checker, entity, name);
  return entity?.kind === 'type' ? entity.type.type : reject(line, messages.notType(identifier));
}
