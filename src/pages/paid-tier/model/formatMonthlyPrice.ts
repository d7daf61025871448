import {monthsInYear} from 'date-fns/constants';
import type {Offer} from '../../../shared/services';

/** Returns one twelfth of the price of `yearlyOffer`. */
export function formatMonthlyPrice(yearlyOffer: Offer, locale: string): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: yearlyOffer.currencyCode,
  }).format(yearlyOffer.price / monthsInYear);
}
