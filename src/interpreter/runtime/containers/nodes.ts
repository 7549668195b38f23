/** The nodes of lists and sorted containers. An iterator is its node. */
import { fail } from '../failures';
import type { Value } from '../storage';

export type NodeOwner = {
  end: ListNode;
  /** Links any nodes that the container has put off linking. */
  settle: () => void;
};

/** A node of a circular list. The `end` node and erased nodes have no `value`. */
export type ListNode = { owner: NodeOwner; value: Value; next: ListNode; previous: ListNode };

export function createEndNode(owner: NodeOwner): ListNode {
  const end = { owner, value: undefined } as ListNode;
  end.next = end.previous = end;
  return end;
}

export function linkBefore(node: ListNode, next: ListNode): void {
  node.previous = next.previous;
  node.next = next;
  next.previous.next = node;
  next.previous = node;
}

export function unlink({ previous, next }: ListNode): void {
  previous.next = next;
  next.previous = previous;
}

export function listNodes(end: ListNode): ListNode[] {
  const list: ListNode[] = [];
  for (let node = end.next; node !== end; node = node.next) list.push(node);
  return list;
}

/** Lists the nodes of `owner` from `first` up to `last`, or just `first`. */
export function listRange(
  owner: NodeOwner,
  first: ListNode,
  last: ListNode | undefined,
  line: number
): ListNode[] {
  const list: ListNode[] = [];
  if (first.owner !== owner) fail.iterator(line);
  for (
    let node = first, end = last ?? nodes.getNext(first, line);
    node !== end;
    node = nodes.getNext(node, line)
  )
    list.push(node);
  return list;
}

/** Gives the nodes back their owner after two containers have exchanged contents. */
export function adoptNodes(owner: NodeOwner): void {
  owner.end.owner = owner;
  for (const node of listNodes(owner.end)) node.owner = owner;
}

export const nodes = {
  getNext(node: ListNode, line: number): ListNode {
    if (node.value === undefined) fail.iterator(line);
    node.owner.settle();
    return node.next;
  },

  getPrevious(node: ListNode, line: number): ListNode {
    if (node.value === undefined && node !== node.owner?.end) fail.iterator(line);
    node.owner.settle();
    return node.previous.value === undefined ? fail.iterator(line) : node.previous;
  },
};
