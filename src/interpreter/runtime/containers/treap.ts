import { compare } from '../comparisons';
import type { Comparison, Value } from '../storage';
import { linkBefore, unlink, type ListNode, type NodeOwner } from './nodes';

export type TreeNode = ListNode & {
  key: Value;
  left: TreeNode | undefined;
  right: TreeNode | undefined;
  parent: TreeNode | undefined;
  /** Zero until the node is in the tree. */
  priority: number;
};

export function createTreeNode(owner: NodeOwner, value: Value, key: Value): TreeNode {
  const { end } = owner;
  return {
    owner,
    value,
    key,
    next: end,
    previous: end,
    left: undefined,
    right: undefined,
    parent: undefined,
    priority: 0,
  };
}

/** A search tree that random priorities keep balanced. Its nodes are also linked in order. */
export class Treap {
  private root?: TreeNode;
  private randomState = 1;

  constructor(
    public isLess: Comparison,
    private readonly end: ListNode
  ) {}

  /** The first node whose key is not less than `key`, if any. */
  findLowerBound(key: Value): TreeNode | undefined {
    const { isLess } = this;
    const isAscending = isLess === compare.less;
    let bound: TreeNode | undefined;
    for (let node = this.root; node;) {
      if (isAscending ? (node.key as number) < (key as number) : isLess(node.key, key))
        node = node.right;
      else node = (bound = node).left;
    }
    return bound;
  }

  /** The first node whose key is greater than `key`, if any. */
  findUpperBound(key: Value): TreeNode | undefined {
    const { isLess } = this;
    const isAscending = isLess === compare.less;
    let bound: TreeNode | undefined;
    for (let node = this.root; node;) {
      if (isAscending ? (key as number) < (node.key as number) : isLess(key, node.key))
        node = (bound = node).left;
      else node = node.right;
    }
    return bound;
  }

  /** Links `node` before `next`, or last. It becomes a leaf under `next` or under its predecessor. */
  insertBefore(node: TreeNode, next: TreeNode | undefined): void {
    linkBefore(node, next ?? this.end);
    const { previous } = node;
    if (next && !next.left) (node.parent = next).left = node;
    else if (previous !== this.end) (node.parent = previous as TreeNode).right = node;
    else this.root = node;
    node.priority = this.randomState = (this.randomState * 48271) % 0x7fffffff;
    while (node.parent && node.parent.priority < node.priority) this.rotateUp(node, node.parent);
  }

  remove(node: TreeNode): void {
    while (node.left && node.right)
      this.rotateUp(node.left.priority > node.right.priority ? node.left : node.right, node);
    this.replaceChild(node, node.left ?? node.right);
    unlink(node);
  }

  private replaceChild(child: TreeNode, replacement: TreeNode | undefined): void {
    const { parent } = child;
    if (replacement) replacement.parent = parent;
    if (!parent) this.root = replacement;
    else if (parent.left === child) parent.left = replacement;
    else parent.right = replacement;
  }

  private rotateUp(node: TreeNode, parent: TreeNode): void {
    this.replaceChild(parent, node);
    const isLeft = parent.left === node;
    const moved = isLeft ? node.right : node.left;
    if (isLeft) {
      parent.left = moved;
      node.right = parent;
    } else {
      parent.right = moved;
      node.left = parent;
    }
    if (moved) moved.parent = parent;
    parent.parent = node;
  }
}
