import type { ComponentProps } from 'react';

import { Button, Notice, Text } from '@/components/ui';
import { BillingError } from '@/services/billing';

type Description = Pick<ComponentProps<typeof Notice>, 'tone' | 'icon' | 'title'> & {
  message: string;
};

/** Undefined for a cancellation, which is silent. */
function describeError(error: Error, failureTitle: string): Description | undefined {
  if (!(error instanceof BillingError)) {
    const message = 'Any purchase is safe in your store account. Please try again.';
    return { tone: 'error', icon: 'alert-circle', title: 'Something went wrong', message };
  }
  switch (error.reason) {
    case 'cancelled':
      return undefined;
    case 'offline': {
      const message = 'Connect to the internet, then try again.';
      return { tone: 'warning', icon: 'wifi-off', title: 'No connection', message };
    }
    case 'unsupported': {
      const title = 'This phone has no supported store';
      const message =
        'Premium needs the App Store or Google Play, signed in and up to date. Everything free still works.';
      return { tone: 'neutral', icon: 'smartphone', title, message };
    }
    case 'store':
      return { tone: 'error', icon: 'alert-circle', title: failureTitle, message: error.message };
  }
}

type Props = {
  error: Error;
  /** The title above the store's own error text. */
  failureTitle: string;
  onRetry?: () => void;
};

export function StoreErrorNotice({ error, failureTitle, onRetry }: Props) {
  const description = describeError(error, failureTitle);
  if (!description) return null;
  const { message, ...notice } = description;
  return (
    <Notice {...notice}>
      <Text role="alert">{message}</Text>
      {onRetry && <Button label="Retry" icon="refresh-cw" isCompact onPress={onRetry} />}
    </Notice>
  );
}
