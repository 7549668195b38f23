import type { ComponentProps } from 'react';

import { GradientIcon, ListRow, type IconName } from '@/components/ui';
import type { GradientName } from '@/theme';

type Props = ComponentProps<typeof ListRow> & { icon: IconName; gradient: GradientName };

export function SettingsRow({ icon, gradient, ...props }: Props) {
  return (
    <ListRow leading={<GradientIcon icon={icon} gradient={gradient} size={36} />} {...props} />
  );
}
