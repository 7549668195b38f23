import {
  type Access,
  type ClassTemplateNode,
  type DeclarationNode,
  type ExpressionNode,
  type FunctionNode,
  type TemplateNode,
  type AliasTemplateNode,
} from '../parser/ast';
import type { Expression } from '../typedTree/expressions';
import type { ClassType, Field, FunctionSymbol, Variable } from '../typedTree/symbols';
import type { QualifiedType } from '../typedTree/types';

/** What the checker knows about a function beyond what the generator needs. */
export type Overload = {
  symbol: FunctionSymbol;
  access: Access;
  isExplicit: boolean;
  defaultValues: (ExpressionNode | undefined)[];
  /** Where the default values are resolved. */
  scope: Scope;
};

export type FunctionTemplate = {
  node: TemplateNode;
  scope: Scope;
  /** True for the library's own templates, which are instantiated for each calling line. */
  isSynthetic: boolean;
  /** Present when `node` has no body, and a later declaration does. */
  definition?: FunctionNode;
  /** Present for a member template. */
  access?: Access;
  instances: Map<string, Overload>;
};

/** `scope` binds the template's parameters. */
export type ClassInstance = { type: ClassType; scope: Scope };

export type ClassTemplate = {
  kind: 'classTemplate';
  node: ClassTemplateNode;
  scope: Scope;
  instances: Map<string, ClassInstance>;
  /** The members that are defined outside the class. */
  memberDefinitions: DeclarationNode[];
};

export type FunctionSet = {
  kind: 'functions';
  overloads: Overload[];
  templates: FunctionTemplate[];
};

export type Entity =
  | { kind: 'variable'; variable: Variable; access?: Access }
  | { kind: 'field'; field: Field }
  | { kind: 'constant'; value: Expression }
  | { kind: 'type'; type: QualifiedType }
  | { kind: 'namespace'; scope: Scope }
  | { kind: 'aliasTemplate'; node: AliasTemplateNode; scope: Scope }
  | ClassTemplate
  | FunctionSet;

export type Lookup = { entity: Entity; scope: Scope };

export class Scope {
  readonly entities = new Map<string, Entity>();
  /** Struct and enum names, which `struct node` finds even when a variable hides them. */
  readonly tags = new Map<string, QualifiedType>();
  /** Base classes and used namespaces, searched after this scope's own names. */
  readonly importedScopes: Scope[] = [];
  /** The library names that `using` made visible; `*` stands for all of them. */
  readonly usedLibraryNames = new Set<string>();

  /** Set in the scope that binds this template's parameters for one instance. */
  classTemplate?: ClassTemplate;

  constructor(
    readonly parent?: Scope,
    readonly ownerClass?: ClassType
  ) {}

  findMember(name: string): Lookup | undefined {
    const entity = this.entities.get(name);
    if (entity) return { entity, scope: this };
    for (const scope of this.importedScopes) {
      const lookup = scope.findMember(name);
      if (lookup) return lookup;
    }
    return undefined;
  }

  find(name: string): Lookup | undefined {
    return this.findMember(name) ?? this.parent?.find(name);
  }

  findTag(name: string): QualifiedType | undefined {
    return this.tags.get(name) ?? this.parent?.findTag(name);
  }

  isLibraryNameUsed(name: string): boolean {
    const { usedLibraryNames, parent } = this;
    return (
      usedLibraryNames.has('*') || usedLibraryNames.has(name) || !!parent?.isLibraryNameUsed(name)
    );
  }

  isInClassTemplate(): boolean {
    return this.classTemplate !== undefined || !!this.parent?.isInClassTemplate();
  }

  isInside(scope: Scope): boolean {
    return scope === this || !!this.parent?.isInside(scope);
  }

  imports(scope: Scope): boolean {
    return scope === this || this.importedScopes.some(imported => imported.imports(scope));
  }

  listMemberNames(): string[] {
    const importedNames = this.importedScopes.flatMap(scope => scope.listMemberNames());
    return [...this.entities.keys(), ...importedNames];
  }

  listVisibleNames(): string[] {
    return [...this.listMemberNames(), ...(this.parent?.listVisibleNames() ?? [])];
  }
}
