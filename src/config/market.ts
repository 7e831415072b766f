export const MARKET = { locale: 'en-US', currencyCode: 'USD', phoneRegionCode: 'US' } as const;
