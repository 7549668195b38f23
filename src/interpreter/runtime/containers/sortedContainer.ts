import { type Container, HOST_OBJECT_BYTES, type Census } from '../census';
import { compare } from '../comparisons';
import type { Comparison, Traits, Value } from '../storage';
import type { ByteString } from './byteString';
import { adoptNodes, createEndNode, listNodes, listRange, type ListNode } from './nodes';
import { swapContents } from './sequence';
import { createTreeNode, Treap, type TreeNode } from './treap';
import type { Vector } from './vector';

type Entry = { first: Value; second: Value };

const NODE_BYTES = 32;
const HOST_NODE_BYTES = 3 * HOST_OBJECT_BYTES;

/** The orderings whose keys are numbers or text, which a JavaScript `Map` can look up. */
const PRIMITIVE_ORDERINGS = new Map([
  [compare.less, compare.less],
  [compare.greater, compare.greater],
  [compare.lessText, compare.less],
  [compare.greaterText, compare.greater],
]);

/**
 * `set`, `map` and their multi and unordered forms. Most programs only look keys up, so primitive
 * keys go into a hash index, and join the tree only when an operation needs their order.
 */
export class SortedContainer implements Container {
  size = 0;
  readonly end: ListNode = createEndNode(this);
  private tree: Treap;
  private hashIndex?: Map<Value, TreeNode>;
  private unlinkedNodes: TreeNode[] = [];
  private readonly hasTextKeys: boolean;
  private readonly isHashable: boolean;
  private readonly nodeBytes: number;

  /** `valueTraits` is undefined for a set. */
  constructor(
    private readonly keyTraits: Traits,
    readonly valueTraits: Traits | undefined,
    private ordering: Comparison,
    private readonly isMulti: boolean
  ) {
    const primitiveOrdering = PRIMITIVE_ORDERINGS.get(ordering);
    this.tree = new Treap(primitiveOrdering ?? ordering, this.end);
    this.hasTextKeys = primitiveOrdering !== undefined && primitiveOrdering !== ordering;
    this.isHashable = primitiveOrdering !== undefined && !isMulti;
    this.nodeBytes = NODE_BYTES + keyTraits.size + (valueTraits?.size ?? 0);
  }

  setOrdering(ordering: Comparison): this {
    if (!PRIMITIVE_ORDERINGS.has(this.ordering)) this.tree.isLess = this.ordering = ordering;
    return this;
  }

  settle(): void {
    const { unlinkedNodes, tree } = this;
    if (unlinkedNodes.length === 0) return;
    const { deadline } = this.keyTraits.memory;
    for (let index = 0; index < unlinkedNodes.length; index++) {
      const node = unlinkedNodes[index];
      deadline.spend(20, 0);
      if (node.value !== undefined) tree.insertBefore(node, tree.findUpperBound(node.key));
    }
    unlinkedNodes.length = 0;
  }

  getFirst(): ListNode {
    this.settle();
    return this.end.next;
  }

  lowerBound(key: Value): ListNode {
    this.settle();
    return this.tree.findLowerBound(this.toKey(key)) ?? this.end;
  }

  upperBound(key: Value): ListNode {
    this.settle();
    return this.tree.findUpperBound(this.toKey(key)) ?? this.end;
  }

  find(key: Value): ListNode {
    return this.findNode(key) ?? this.end;
  }

  count(key: Value): number {
    if (!this.isMulti) return this.findNode(key) ? 1 : 0;
    const count = listRange(this, this.lowerBound(key), this.upperBound(key), 0).length;
    this.keyTraits.memory.deadline.spend(count, 0);
    return count;
  }

  /** `map[key]`: returns the entry, adding it if it is missing. */
  access(key: Value): Value {
    const { hashIndex } = this;
    const node = hashIndex && !this.hasTextKeys ? hashIndex.get(key) : this.findNode(key);
    if (node) return node.value;
    const first = this.keyTraits.isObject ? this.keyTraits.copy(key) : key;
    return this.addNode({ first, second: this.valueTraits?.create() }, first).value;
  }

  /** Returns a C++ pair: the element's node, and whether it is new. */
  insert(element: Value): Entry {
    const key = this.valueTraits ? (element as Entry).first : element;
    const existing = this.isMulti ? undefined : this.findNode(key);
    return { first: existing ?? this.addNode(element, key), second: existing ? 0 : 1 };
  }

  insertElements(elements: Vector): this {
    for (const element of elements.toArray()) this.insert(element);
    return this;
  }

  erase(first: ListNode, last: ListNode | undefined, line: number): ListNode {
    this.settle();
    const erased = listRange(this, first, last, line);
    const next = last ?? first.next;
    for (const node of erased) this.removeNode(node as TreeNode);
    return next;
  }

  eraseKey(key: Value): number {
    const { size } = this;
    const node = this.findNode(key);
    if (node && this.isMulti) this.erase(node, this.upperBound(key), 0);
    else if (node) this.removeNode(node);
    return size - this.size;
  }

  clear(): void {
    this.end.next = this.end.previous = this.end;
    this.tree = new Treap(this.tree.isLess, this.end);
    this.hashIndex = undefined;
    this.unlinkedNodes = [];
    this.size = 0;
  }

  clone(): SortedContainer {
    return new SortedContainer(
      this.keyTraits,
      this.valueTraits,
      this.ordering,
      this.isMulti
    ).assign(this);
  }

  assign(source: SortedContainer): this {
    if (source === this) return this;
    const { keyTraits, valueTraits } = this;
    const elements = source.toArray();
    this.clear();
    this.setOrdering(source.ordering);
    for (const element of elements) {
      const entry = element as Entry;
      this.insert(
        valueTraits
          ? { first: keyTraits.copy(entry.first), second: valueTraits.copy(entry.second) }
          : keyTraits.copy(element)
      );
    }
    return this;
  }

  swap(other: this): void {
    this.settle();
    other.settle();
    swapContents(this, other);
    adoptNodes(this);
    adoptNodes(other);
  }

  toArray(): Value[] {
    this.settle();
    this.keyTraits.memory.deadline.spend(this.size, 0);
    return listNodes(this.end).map(node => node.value);
  }

  measure(census: Census): void {
    census.bytes += this.size * this.nodeBytes;
    census.hostBytes += (this.size + 3) * HOST_NODE_BYTES;
    if (!this.keyTraits.isObject && !this.valueTraits?.isObject) return;
    const values = listNodes(this.end)
      .concat(this.unlinkedNodes)
      .map(node => node.value);
    census.visitStorage(values, values.length);
  }

  private toKey(key: Value): Value {
    return this.hasTextKeys ? (key as ByteString).getText() : key;
  }

  private findNode(key: Value): TreeNode | undefined {
    const nodeKey = this.hasTextKeys ? (key as ByteString).getText() : key;
    if (this.isHashable) return this.hashIndex?.get(nodeKey);
    const node = this.tree.findLowerBound(nodeKey);
    return node && !this.tree.isLess(nodeKey, node.key) ? node : undefined;
  }

  private addNode(element: Value, key: Value): TreeNode {
    this.keyTraits.memory.reserve(this.nodeBytes, HOST_NODE_BYTES);
    const node = createTreeNode(this, element, this.toKey(key));
    this.size++;
    if (!this.isHashable) {
      this.tree.insertBefore(node, this.tree.findUpperBound(node.key));
      return node;
    }
    (this.hashIndex ??= new Map()).set(node.key, node);
    const { unlinkedNodes } = this;
    unlinkedNodes[unlinkedNodes.length] = node;
    if (unlinkedNodes.length > 4 * this.size + 1024)
      this.unlinkedNodes = unlinkedNodes.filter(({ value }) => value !== undefined);
    return node;
  }

  private removeNode(node: TreeNode): void {
    if (node.priority > 0) this.tree.remove(node);
    this.hashIndex?.delete(node.key);
    node.value = undefined;
    this.size--;
  }
}
