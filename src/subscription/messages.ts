import { hasBillingErrorCode } from './billing';

export const CONFIRM_SUBSCRIPTION_MESSAGE = 'Connect to the internet to confirm your subscription';

export function describeBillingError(error: unknown): string {
  if (hasBillingErrorCode(error, 'refused')) {
    return 'The store refused the payment. Check your payment method and try again.';
  }
  if (hasBillingErrorCode(error, 'unavailable')) {
    return 'Purchases aren’t available right now. Free lessons and your saved words still work.';
  }
  return 'The store couldn’t be reached. Check your connection and try again.';
}
