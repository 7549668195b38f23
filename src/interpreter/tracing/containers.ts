import { Deque } from '../runtime/containers/deque';
import { LinkedList } from '../runtime/containers/linkedList';
import { SortedContainer } from '../runtime/containers/sortedContainer';
import { Vector } from '../runtime/containers/vector';
import type { Value } from '../runtime/storage';
import type { Elements } from './liveValues';

/** Gives access to a container's first `limit` elements, in iteration order. */
export function listContainerElements(container: Value, limit: number): Elements {
  if (container instanceof Vector)
    return { length: container.size, getValue: index => container.data[index] };
  if (container instanceof Deque)
    return { length: container.size, getValue: index => container.data[container.head + index] };
  const values: Value[] = [];
  if (!(container instanceof LinkedList || container instanceof SortedContainer))
    return { length: 0, getValue: () => undefined };
  container.settle();
  for (
    let node = container.end.next;
    node !== container.end && values.length < limit;
    node = node.next
  )
    values.push(node.value);
  return { length: container.size, getValue: index => values[index] };
}
