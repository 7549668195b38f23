/** The syntax tree. Names are unresolved and expressions are untyped. */

export type TemplateArgumentNode = { type: TypeNode } | { value: ExpressionNode };

export type NameSegment = { identifier: string; templateArguments?: TemplateArgumentNode[] };

/** `a::b<int>::c` has qualifiers `a` and `b<int>`. `isGlobal` marks a leading `::`. */
export type NameNode = NameSegment & { line: number; qualifiers: NameSegment[]; isGlobal: boolean };

export type ParameterNode = {
  line: number;
  name?: string;
  type: TypeNode;
  defaultValue?: ExpressionNode;
};

export type FunctionTypeNode = {
  kind: 'function';
  returnType: TypeNode;
  parameters: ParameterNode[];
  isConstMethod: boolean;
};

export type Access = 'public' | 'protected' | 'private';

export type ClassNode = {
  kind: 'class';
  line: number;
  name?: string;
  bases: { name: NameNode; access: Access }[];
  /** Absent when the class is only named, as in `struct Node *next`. */
  members?: { access: Access; declaration: DeclarationNode }[];
};

export type EnumNode = {
  kind: 'enum';
  line: number;
  name?: string;
  isScoped: boolean;
  underlyingType?: TypeNode;
  enumerators: { line: number; name: string; value?: ExpressionNode }[];
};

export type TypeNode =
  | { kind: 'builtin'; name: string }
  | { kind: 'named'; name: NameNode }
  | { kind: 'auto'; line: number }
  /** `dropsReference` marks g++'s `__typeof__`. */
  | { kind: 'decltype'; operand: ExpressionNode; dropsReference?: boolean }
  | { kind: 'const'; target: TypeNode }
  | { kind: 'pointer'; target: TypeNode }
  | { kind: 'reference'; target: TypeNode; isRvalue: boolean }
  | { kind: 'array'; line: number; element: TypeNode; length?: ExpressionNode }
  | FunctionTypeNode
  | ClassNode
  | EnumNode;

export type InitializerNode =
  /** `= value` or `= {…}` */
  | { style: 'copy'; value: ExpressionNode }
  /** `(a, b)`, or `{…}` as a single list value */
  | { style: 'direct'; values: ExpressionNode[] };

export type CaptureNode = { name: string; isReference: boolean; value?: ExpressionNode };

export type LambdaNode = {
  kind: 'lambda';
  line: number;
  defaultCapture?: '=' | '&';
  captures: CaptureNode[];
  isMutable: boolean;
  type: FunctionTypeNode;
  body: BlockNode;
};

type ExpressionOf<Kind, Fields> = { kind: Kind; line: number } & Fields;

export type CallNode = ExpressionOf<'call', { callee: ExpressionNode; values: ExpressionNode[] }>;

export type MemberNode = ExpressionOf<
  'member',
  { object: ExpressionNode; name: NameNode; isArrow: boolean }
>;

export type NewNode = ExpressionOf<
  'new',
  { type: TypeNode; length?: ExpressionNode; initializer?: InitializerNode }
>;

export type ExpressionNode =
  | ExpressionOf<'number', { value: number | bigint; typeName: string; isMulticharacter?: boolean }>
  | ExpressionOf<'string', { bytes: string }>
  | ExpressionOf<'nullptr' | 'this', object>
  | ExpressionOf<'name', { name: NameNode }>
  | ExpressionOf<'unary' | 'postfix', { operator: string; operand: ExpressionNode }>
  | ExpressionOf<
      'binary',
      { operator: string; left: ExpressionNode; right: ExpressionNode; isParenthesized?: boolean }
    >
  | ExpressionOf<
      'conditional',
      { condition: ExpressionNode; whenTrue: ExpressionNode; whenFalse: ExpressionNode }
    >
  | ExpressionOf<'subscript', { object: ExpressionNode; index: ExpressionNode }>
  | ExpressionOf<'cast', { type: TypeNode; operand: ExpressionNode }>
  | ExpressionOf<'construct', { type: TypeNode; values: ExpressionNode[] }>
  | ExpressionOf<'sizeof', { operand: TemplateArgumentNode }>
  /** `designators` holds the field name of each value written as `.name = value`. */
  | ExpressionOf<'list', { values: ExpressionNode[]; designators?: (string | undefined)[] }>
  | ExpressionOf<'packExpansion', { pattern: ExpressionNode }>
  | ExpressionOf<'delete', { operand: ExpressionNode }>
  | ExpressionOf<'throw', { operand?: ExpressionNode }>
  | CallNode
  | MemberNode
  | NewNode
  | LambdaNode;

export type Specifier =
  | 'static'
  | 'typedef'
  | 'extern'
  | 'virtual'
  | 'friend'
  | 'explicit'
  | 'constexpr'
  | 'mutable'
  | 'inline';

export type DeclaratorNode = {
  line: number;
  name: NameNode;
  type: TypeNode;
  initializer?: InitializerNode;
};

export type MemberInitializerNode = { name: NameNode; values: ExpressionNode[] };

/** A constructor is named after its class, a destructor `~` and a conversion `operator type`. */
export type FunctionNode = {
  kind: 'function';
  line: number;
  name: NameNode;
  role: 'ordinary' | 'constructor' | 'destructor' | 'conversion';
  specifiers: Specifier[];
  type: FunctionTypeNode;
  memberInitializers: MemberInitializerNode[];
  isPure: boolean;
  isOverride: boolean;
  body?: BlockNode;
};

export type VariablesNode = {
  kind: 'variables';
  line: number;
  specifiers: Specifier[];
  baseType: TypeNode;
  declarators: DeclaratorNode[];
};

export type BindingNode = {
  kind: 'binding';
  line: number;
  names: string[];
  type: TypeNode;
  /** Absent in a range-based `for`. */
  value?: ExpressionNode;
};

/** A parameter with a `valueType` is a constant such as `int N`; the others are types. */
export type TemplateParameterNode = {
  name: string;
  valueType?: TypeNode;
  defaultArgument?: TemplateArgumentNode;
};

export type TemplateNode = {
  kind: 'template';
  line: number;
  parameters: TemplateParameterNode[];
  /** True when the last template parameter and the last function parameter are packs. */
  isVariadic: boolean;
  function: FunctionNode;
};

export type AliasTemplateNode = {
  kind: 'aliasTemplate';
  line: number;
  name: string;
  parameters: TemplateParameterNode[];
  type: TypeNode;
};

export type ClassTemplateNode = {
  kind: 'classTemplate';
  line: number;
  name: string;
  parameters: TemplateParameterNode[];
  definition: ClassNode;
};

/** `template <class T> void Stack<T>::push(T value) { … }`, or a static variable likewise. */
export type TemplateMemberNode = {
  kind: 'templateMember';
  line: number;
  className: string;
  parameters: TemplateParameterNode[];
  member: DeclarationNode;
};

export type DeclarationNode =
  | VariablesNode
  | FunctionNode
  | BindingNode
  | TemplateNode
  | AliasTemplateNode
  | ClassTemplateNode
  | TemplateMemberNode
  | { kind: 'group'; line: number; declarations: DeclarationNode[] }
  | { kind: 'namespace'; line: number; name?: string; declarations: DeclarationNode[] }
  | { kind: 'using'; line: number; name: NameNode; isNamespace: boolean }
  | { kind: 'staticAssert'; line: number; condition: ExpressionNode };

export type BlockNode = { kind: 'block'; line: number; endLine: number; body: StatementNode[] };

export type LoopNode = {
  kind: 'loop';
  line: number;
  keyword: 'for' | 'while' | 'do';
  initializer?: StatementNode;
  condition?: ConditionNode;
  step?: ExpressionNode;
  body: StatementNode;
};

export type RangeForNode = {
  kind: 'rangeFor';
  line: number;
  declaration: VariablesNode | BindingNode;
  range: ExpressionNode;
  body: StatementNode;
};

export type ConditionNode = ExpressionNode | VariablesNode;

export type IfNode = {
  kind: 'if';
  line: number;
  initializer?: StatementNode;
  condition: ConditionNode;
  whenTrue: StatementNode;
  whenFalse?: StatementNode;
};

export type SwitchNode = { kind: 'switch'; line: number; value: ConditionNode; body: BlockNode };

export type TryNode = {
  kind: 'try';
  line: number;
  body: BlockNode;
  handlers: { parameter?: ParameterNode; body: BlockNode }[];
};

export type StatementNode =
  | BlockNode
  | LoopNode
  | RangeForNode
  | IfNode
  | SwitchNode
  | TryNode
  | { kind: 'declaration'; line: number; declaration: DeclarationNode }
  | { kind: 'expression'; line: number; expression: ExpressionNode }
  | { kind: 'return'; line: number; value?: ExpressionNode }
  /** `default` has no value, and g++'s `case 1 ... 5` has a `lastValue`. */
  | { kind: 'case'; line: number; value?: ExpressionNode; lastValue?: ExpressionNode }
  | { kind: 'goto' | 'label'; line: number; label: string }
  | { kind: 'break' | 'continue' | 'empty'; line: number };
