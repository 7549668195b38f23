import { mergeSort } from '../algorithms/mergeSort';
import { HOST_OBJECT_BYTES, type Census } from '../census';
import { fail } from '../failures';
import type { Comparison, Value } from '../storage';
import {
  adoptNodes,
  createEndNode,
  linkBefore,
  listNodes,
  listRange,
  unlink,
  type ListNode,
} from './nodes';
import { Sequence } from './sequence';

const LINK_BYTES = 16;

export class LinkedList extends Sequence {
  readonly end: ListNode = createEndNode(this);

  /** A list links its nodes at once. */
  settle(): void {}

  requireElement(node: ListNode, operation: string, line: number): ListNode {
    return this.size > 0 ? node : fail.emptyContainer(operation, line);
  }

  pushBack(value: Value): void {
    this.insertBefore(this.end, value);
  }

  pushFront(value: Value): void {
    this.insertBefore(this.end.next, value);
  }

  popBack(operation: string, line: number): void {
    this.eraseNode(this.requireElement(this.end.previous, operation, line));
  }

  popFront(operation: string, line: number): void {
    this.eraseNode(this.requireElement(this.end.next, operation, line));
  }

  clear(): void {
    this.removeIf(() => true);
  }

  insert(position: ListNode, values: Value[], line: number): ListNode {
    this.checkPosition(position, line);
    const { previous } = position;
    for (const value of values) this.insertBefore(position, value);
    return previous.next;
  }

  erase(first: ListNode, last: ListNode | undefined, line: number): ListNode {
    for (const node of listRange(this, first, last, line)) this.eraseNode(node);
    return last ?? first.next;
  }

  splice(
    position: ListNode,
    source: LinkedList,
    first: ListNode | undefined,
    last: ListNode | undefined,
    line: number
  ): void {
    this.checkPosition(position, line);
    for (const node of first ? listRange(source, first, last, line) : source.listNodes()) {
      if (node === position) continue;
      unlink(node);
      linkBefore(node, position);
      node.owner = this;
      source.size--;
      this.size++;
    }
  }

  reverse(): void {
    this.relink(this.listNodes().reverse());
  }

  sort(isLess: Comparison): void {
    const list = this.listNodes();
    mergeSort(
      list,
      0,
      list.length,
      (left, right) => isLess((left as ListNode).value, (right as ListNode).value),
      this.traits.memory.deadline
    );
    this.relink(list);
  }

  merge(source: LinkedList, isLess: Comparison): void {
    if (source !== this) this.splice(this.end, source, undefined, undefined, 0);
    this.sort(isLess);
  }

  removeIf(matches: (value: Value) => unknown): void {
    for (const node of this.listNodes()) if (matches(node.value)) this.eraseNode(node);
  }

  remove(value: Value, equals: Comparison): void {
    this.removeIf(element => equals(element, value));
  }

  removeDuplicates(equals: Comparison): void {
    for (const node of this.listNodes().slice(1))
      if (equals(node.previous.value, node.value)) this.eraseNode(node);
  }

  override swap(other: this): void {
    super.swap(other);
    adoptNodes(this);
    adoptNodes(other);
  }

  toArray(): Value[] {
    return this.listNodes().map(node => node.value);
  }

  measure(census: Census): void {
    census.bytes += this.size * (this.traits.size + LINK_BYTES);
    census.hostBytes += this.size * HOST_OBJECT_BYTES;
    if (this.traits.isObject)
      census.visitStorage(
        listNodes(this.end).map(node => node.value),
        this.size
      );
  }

  protected createEmpty(): this {
    return new LinkedList(this.traits) as this;
  }

  private listNodes(): ListNode[] {
    this.traits.memory.deadline.spend(this.size, 0);
    return listNodes(this.end);
  }

  private checkPosition(position: ListNode, line: number): void {
    if (position.owner !== this || (position.value === undefined && position !== this.end))
      fail.iterator(line);
  }

  private relink(list: ListNode[]): void {
    this.end.next = this.end.previous = this.end;
    for (const node of list) linkBefore(node, this.end);
  }

  private insertBefore(position: ListNode, value: Value): void {
    this.traits.memory.reserve(this.traits.size + LINK_BYTES, 2 * HOST_OBJECT_BYTES);
    linkBefore({ owner: this, value, next: position, previous: position }, position);
    this.size++;
  }

  private eraseNode(node: ListNode): void {
    unlink(node);
    node.value = undefined;
    this.size--;
  }
}
