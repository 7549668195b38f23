import type { Item } from '@/catalog/types';
import { Diagram } from '@/components/images/Diagram';

export function ItemImages({ item }: { item: Item }) {
  return item.images.map((imageId, index) => (
    <Diagram key={imageId} imageId={imageId} description={item.imageDescriptions[index]} />
  ));
}
