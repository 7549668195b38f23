export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { small: 8, control: 12, card: 16, bar: 20, round: 999 } as const;

/** The smallest size of a control, in points. */
export const MIN_TARGET_SIZE = 44;

/** Content is centred at this width on tablets, which keeps lines readable. */
export const MAX_CONTENT_WIDTH = 680;

export const durationMs = { short: 150, long: 300 } as const;
